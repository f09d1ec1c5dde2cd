import { AUDIT_EVENT_TYPES, type AuditCategory } from '@lanyard/domain/records/auditEventTypes';
import { useTranslation } from 'react-i18next';
import { ChipScroller } from '../../../components/ChipScroller';
import { ChoiceChip } from '../../../components/ChoiceChip';

const CATEGORIES = Object.keys(AUDIT_EVENT_TYPES) as AuditCategory[];

interface CategoryChipsProps {
  value: AuditCategory | null;
  onChange: (category: AuditCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {[null, ...CATEGORIES].map((category) => (
        <ChoiceChip
          key={category ?? 'all'}
          label={category ? t(`records.log.categories.${category}`) : t('common.all')}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipScroller>
  );
}
