import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ExpandableList } from '../../components/ExpandableList';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useModules } from '../../data/organisationQueries';

export const QuizResultLinks = memo(function QuizResultLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modules = useModules().data?.filter(({ status }) => status === 'published') ?? [];
  if (modules.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('dashboard.quiz.title')} />
      <Card padding="list">
        <ExpandableList
          items={modules}
          pageSize={4}
          renderItem={({ id, title, pictureId, currentVersion }) => (
            <ListRow
              key={id}
              pictureId={pictureId}
              title={title}
              subtitle={t('dashboard.quiz.versionOption', { version: currentVersion })}
              onPress={() => navigation.navigate('QuizResults', { moduleId: id })}
            />
          )}
        />
      </Card>
    </>
  );
});
