import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={52} height={52} />
            <Stack fill gap="sm">
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
