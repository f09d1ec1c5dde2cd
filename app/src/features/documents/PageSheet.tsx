import { parsePageText, type TextBlock } from '@lanyard/domain/documents/pageText';
import type { DocumentPage } from '@lanyard/domain/entities/sourceDocument';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Toggle } from '../../components/Toggle';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';

interface PageSheetProps {
  page: DocumentPage;
  isIncluded: boolean;
  onToggle: () => void;
  onClose: () => void;
}

const MAX_SHORT_CELL_LENGTH = 3;

/** Stacks a row's cells for a narrow screen. Short cells, such as risk ratings, share a line. */
function getRowTexts(cells: string[][]): string[] {
  const texts: string[] = [];
  let isPreviousShort = false;
  for (const cell of cells.filter((paragraphs) => paragraphs.length > 0)) {
    const text = cell.length > 1 ? cell.map((paragraph) => `• ${paragraph}`).join('\n') : cell.join('');
    const continuesLine = isPreviousShort && (texts.length === 1 || text.length <= MAX_SHORT_CELL_LENGTH);
    texts.push(continuesLine ? `${texts.pop()} · ${text}` : text);
    isPreviousShort = text.length <= MAX_SHORT_CELL_LENGTH;
  }
  return texts;
}

function Block({ block }: { block: TextBlock }) {
  if (block.type !== 'row')
    return <AppText variant={block.type === 'heading' ? 'cardTitle' : 'body'}>{block.text}</AppText>;
  return (
    <Stack gap="sm" style={styles.row}>
      {getRowTexts(block.cells).map((text, index) => (
        <AppText key={index} variant={index === 0 ? 'bodyStrong' : 'body'}>
          {text}
        </AppText>
      ))}
    </Stack>
  );
}

export function PageSheet({ page, isIncluded, onToggle, onClose }: PageSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      visible
      title={t('documents.page.title', { number: page.pageNumber })}
      onClose={onClose}
      footer={<Toggle label={t('documents.page.includeThis')} value={isIncluded} onChange={onToggle} />}
    >
      {page.usedOcr && (
        <Banner tone="info" icon="text-recognition" message={t('documents.page.scannedNotice')} />
      )}
      {parsePageText(page.text).map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
});
