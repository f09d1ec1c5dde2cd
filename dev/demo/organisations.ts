import type { SiteTimeZone } from '@lanyard/domain/organisation/timeZones';

export interface DemoPerson {
  name: string;
  language: string;
}

export interface DemoOrganisation {
  name: string;
  emailDomain: string;
  admin: DemoPerson;
  /** Supervises the first site. */
  supervisor: DemoPerson;
  sites: { name: string; timeZone: SiteTimeZone; crewNames: string[] }[];
  jobRoleNames: string[];
}

export const BUILDER: DemoOrganisation = {
  name: 'Southbank Constructions',
  emailDomain: 'southbank.example',
  admin: { name: 'Alex Carter', language: 'en' },
  supervisor: { name: 'Sam Okafor', language: 'en' },
  sites: [
    {
      name: 'Harbour Tower',
      timeZone: 'Australia/Sydney',
      crewNames: ['Formwork', 'Steel fixing', 'Electrical'],
    },
    { name: 'Parramatta Depot', timeZone: 'Australia/Sydney', crewNames: ['Civil', 'Traffic control'] },
    { name: 'Fremantle Wharf', timeZone: 'Australia/Perth', crewNames: ['Rigging'] },
  ],
  jobRoleNames: ['Labourer', 'Carpenter', 'Electrician', 'Scaffolder', 'Forklift operator'],
};

export const LOGISTICS_COMPANY: DemoOrganisation = {
  name: 'Redgum Logistics',
  emailDomain: 'redgum.example',
  admin: { name: 'Jordan Blake', language: 'en' },
  supervisor: { name: 'Tash Williams', language: 'en' },
  sites: [
    { name: 'Truganina Warehouse', timeZone: 'Australia/Melbourne', crewNames: ['Day shift', 'Night shift'] },
    { name: 'Acacia Ridge Yard', timeZone: 'Australia/Brisbane', crewNames: ['Loading dock'] },
  ],
  jobRoleNames: ['Pick packer', 'Forklift operator', 'Driver'],
};
