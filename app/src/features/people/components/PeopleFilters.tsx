import type { Site } from '@lanyard/domain/entities/site';
import type { MemberCategory, MemberEntry } from '@lanyard/domain/people/memberList';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipScroller } from '../../../components/ChipScroller';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { OptionSheet, toOptions } from '../../../components/OptionSheet';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import type { PeopleFilter } from '../hooks/usePeople';

interface PeopleFiltersProps {
  filter: PeopleFilter;
  sites: Site[];
  entriesByCategory: Record<MemberCategory, MemberEntry[]>;
  onChange: (filter: PeopleFilter) => void;
}

const CATEGORIES: MemberCategory[] = ['active', 'unplaced', 'managers', 'removed'];
const ALL_SITES_VALUE = '';

export function PeopleFilters({ filter, sites, entriesByCategory, onChange }: PeopleFiltersProps) {
  const { t } = useTranslation();
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const siteName = sites.find(({ id }) => id === filter.siteId)?.name ?? t('people.list.allSites');
  const categories = CATEGORIES.filter(
    (category) =>
      category === 'active' || category === filter.category || entriesByCategory[category].length > 0,
  );

  function selectSite(value: string) {
    setIsChoosingSite(false);
    onChange({ ...filter, siteId: value || undefined });
  }

  return (
    <Stack gap="sm">
      <SearchField
        label={t('people.list.search')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipScroller isInsidePadding>
        {sites.length > 0 && (
          <ChoiceChip
            icon="map-marker-outline"
            label={siteName}
            accessibilityLabel={t('people.list.siteFilter', { name: siteName })}
            onPress={() => setIsChoosingSite(true)}
          />
        )}
        {categories.map((category) => (
          <ChoiceChip
            key={category}
            label={t('people.list.categoryLabel', {
              name: t(`people.list.categories.${category}`),
              count: entriesByCategory[category].length,
            })}
            selected={category === filter.category}
            onPress={() => onChange({ ...filter, category })}
          />
        ))}
      </ChipScroller>
      {isChoosingSite && (
        <OptionSheet
          title={t('organisation.site.choose')}
          options={[{ value: ALL_SITES_VALUE, label: t('people.list.allSites') }, ...toOptions(sites)]}
          selectedValues={[filter.siteId ?? ALL_SITES_VALUE]}
          onSelect={selectSite}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </Stack>
  );
}
