import { summariseDraft } from '@lanyard/domain/modules/draftContent';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PictureTile } from '../../../components/PictureTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { sizes } from '../../../theme/spacing';
import { PictureLibrarySheet } from '../attachments/PictureLibrarySheet';
import type { DraftSession } from '../draft/DraftSession';
import { useDraftContent } from '../draft/useDraftSession';
import { SourceTextField } from '../editor/SourceTextField';

export function ModuleTitleField({
  session,
  showsMissingText,
}: {
  session: DraftSession;
  showsMissingText: boolean;
}) {
  const { t } = useTranslation();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const { title, language, pictureId } = useDraftContent(session, (content) => ({
    title: content.title,
    language: content.sourceLanguage,
    pictureId: summariseDraft(content).pictureId,
  }));

  return (
    <Row gap="sm" align="flex-start">
      <Touchable aria-label={t('modules.editor.changeCover')} onPress={() => setIsLibraryOpen(true)}>
        <PictureTile pictureId={pictureId} size={sizes.input} />
      </Touchable>
      <Stack fill>
        <SourceTextField
          kind="moduleTitle"
          label={t('modules.texts.moduleTitle')}
          value={title}
          language={language}
          showsMissingText={showsMissingText}
          onChangeText={(text) => session.edit((content) => ({ ...content, title: text }))}
        />
      </Stack>
      {isLibraryOpen && (
        <PictureLibrarySheet
          selectedId={pictureId}
          onSelect={(selectedId) => session.edit((content) => ({ ...content, pictureId: selectedId }))}
          onClose={() => setIsLibraryOpen(false)}
        />
      )}
    </Row>
  );
}
