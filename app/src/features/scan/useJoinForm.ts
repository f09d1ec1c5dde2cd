import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { companyNameSchema, joinSite } from '@lanyard/domain/api/organisation';
import { selectRequiredModules } from '@lanyard/domain/organisation/siteModules';

import { createZodResolver } from '../../components/createZodResolver';
import { useCallable } from '../../data/useCallable';
import { useServices } from '../../services/ServicesContext';
import { useSync } from '../../sync/SyncContext';
import { NOT_SURE } from './ChoiceField';
import type { SiteLookup } from './siteLookupQuery';

/** Null means that the worker has not answered. */
const choiceSchema = z
  .string()
  .nullable()
  .refine((choice) => choice !== null)
  .transform(toChosenId);

const joinFormSchema = z.object({
  crewId: choiceSchema,
  jobRoleId: choiceSchema,
  companyName: companyNameSchema,
  shouldDownloadNow: z.boolean(),
});

function toChosenId(choice: string | null): string | null {
  return choice === NOT_SURE ? null : choice;
}

export function useJoinForm(code: string, lookup: SiteLookup, onJoined: () => void) {
  const { network } = useServices();
  const { downloader } = useSync();
  const joining = useCallable(joinSite);
  const { isJoined, choices } = lookup;
  const asksForCrew = !isJoined && lookup.crews.length > 0;
  // Joining never replaces a job role.
  const asksForJobRole = !isJoined && lookup.jobRoles.length > 0 && choices.jobRoleId === null;

  const { control, formState, handleSubmit } = useForm({
    resolver: createZodResolver(joinFormSchema),
    defaultValues: {
      crewId: choices.crewId ?? (asksForCrew ? null : NOT_SURE),
      jobRoleId: choices.jobRoleId ?? (asksForJobRole ? null : NOT_SURE),
      companyName: choices.companyName ?? '',
      shouldDownloadNow: network.getState().isWifi,
    },
  });
  const [crewId, jobRoleId] = useWatch({ control, name: ['crewId', 'jobRoleId'] });
  const modules = selectRequiredModules(lookup.modules, {
    crewId: toChosenId(crewId),
    jobRoleId: toChosenId(jobRoleId),
  });

  function submitJoinRequest({ shouldDownloadNow, ...fields }: z.output<typeof joinFormSchema>) {
    const versionIds = modules.map((module) => module.moduleVersionId);
    joining.mutate(
      { code, ...fields },
      {
        onSuccess() {
          if (shouldDownloadNow) void downloader.setPreference(versionIds, 'requested');
          onJoined();
        },
      },
    );
  }

  return {
    control,
    asksForCrew,
    asksForJobRole,
    modules,
    hasTypedText: Boolean(formState.dirtyFields.companyName) && !isJoined,
    submit: (onInvalid: () => void) => handleSubmit(submitJoinRequest, onInvalid)(),
    isJoining: joining.isPending,
    error: joining.error,
  };
}
