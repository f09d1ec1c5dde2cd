import { createAssignment, updateAssignment } from '@lanyard/domain/api/assignments';
import { getCounts, getWorkerCount } from '@lanyard/domain/dashboard/figures';
import { targetTypeSchema, type Assignment } from '@lanyard/domain/entities/assignment';
import type { Module } from '@lanyard/domain/entities/module';
import { getModuleVersionId } from '@lanyard/domain/entities/moduleVersion';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createZodResolver } from '../../components/createZodResolver';
import { useCallable } from '../../data/useCallable';
import { useRequestIdGetter } from '../../data/useRequestId';
import { useManagedOrganisation } from '../../session/SessionContext';
import { useTrainingFigures } from '../dashboard/TrainingFiguresProvider';

const { dueDate, validityMonths } = createAssignment.request.shape;

const formSchema = z.object({
  moduleId: z.string().min(1),
  version: z.int(),
  minVersion: z.int(),
  targetType: targetTypeSchema,
  targetId: z.string().min(1),
  dueDate,
  validityMonths,
});

type FormValues = z.infer<typeof formSchema>;

export interface AssignmentFormDefaults {
  /** The assignment to edit. */
  assignment?: Assignment;
  module?: Module;
  siteId?: string;
}

function getDefaultValues({ assignment, module, siteId = '' }: AssignmentFormDefaults): FormValues {
  if (assignment) return formSchema.parse(assignment);
  const version = module?.currentVersion ?? 1;
  return {
    moduleId: module?.id ?? '',
    version,
    minVersion: version,
    targetType: 'site',
    targetId: siteId,
    dueDate: null,
    validityMonths: null,
  };
}

export function useAssignmentForm(defaults: AssignmentFormDefaults) {
  const { orgId } = useManagedOrganisation();
  const figures = useTrainingFigures().figures.data;
  const getRequestId = useRequestIdGetter();
  const [defaultValues] = useState(() => getDefaultValues(defaults));
  const form = useForm({ resolver: createZodResolver(formSchema), defaultValues });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const create = useCallable(createAssignment);
  const update = useCallable(updateAssignment);
  const save = defaults.assignment ? update : create;

  function changeValues(changes: Partial<FormValues>): void {
    form.setValues(changes, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  const submit = form.handleSubmit((submitted) => {
    const { moduleId, version, targetType, targetId, ...fields } = submitted;
    const assignmentId = defaults.assignment?.id ?? getRequestId(submitted);
    const terms = { ...fields, orgId, assignmentId, moduleVersionId: getModuleVersionId(moduleId, version) };
    if (defaults.assignment) update.mutate(terms);
    else create.mutate({ ...terms, targetType, targetId });
  });

  const hasReach = figures !== undefined && values.targetId !== '';
  return {
    values,
    changeValues,
    errors: form.formState.errors,
    hasChanges: form.formState.isDirty && !save.isSuccess,
    reachedWorkerCount: hasReach
      ? getWorkerCount(getCounts(figures, { type: values.targetType, id: values.targetId }))
      : undefined,
    submit,
    save,
  };
}
