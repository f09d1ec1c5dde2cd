import { NO_REPORT_FILTERS, previewReport } from '@lanyard/domain/api/reports';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useFilters } from '../../data/useFilters';
import { useSavedQuery } from '../../data/useSavedQuery';
import { useServices } from '../../services/ServicesContext';
import { useManagedOrganisation } from '../../session/SessionContext';

const QUERY_NAME = 'reportPreview';

export function useReport() {
  const { api } = useServices();
  const { orgId } = useManagedOrganisation();
  const queryClient = useQueryClient();
  const filterState = useFilters(NO_REPORT_FILTERS);
  const { filters } = filterState;
  const preview = useSavedQuery({
    queryKey: [QUERY_NAME, orgId, filters],
    schema: previewReport.response,
    queryFn: () => api.call(previewReport, { orgId, filters }),
    isSaved: false,
  });

  // The tab stays mounted while workers go on signing.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return { ...filterState, preview };
}

export type Report = ReturnType<typeof useReport>;
