import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { summaryOf, type Summary } from '@/domain/imports/summary';
import { useSession } from '@/lib/core/session/state';
import { useBabies } from '@/lib/family/babies';
import { closeImport, startImport, type Opened } from '@/lib/imports/importing';
import { isAnswered, useAnswers, usePreview, type Preview } from '@/lib/imports/preview';
import type { Source } from '@/lib/imports/sources';
import { formatDate } from '@/lib/kit/text/format';
import { Banner } from '../kit/Banner';
import { Button } from '../kit/Button';
import { Page } from '../kit/Page';
import { Text } from '../kit/Text';
import { KindList } from './KindList';
import { LeftOutList } from './LeftOutList';
import { PastImports } from './PastImports';
import { Questions } from './Questions';

function Findings({
  source,
  preview,
  summary,
}: {
  source: Source;
  preview: Preview;
  summary: Summary;
}): ReactElement {
  const { t } = useTranslation();
  const { answers, entries, fresh, leftOut, repeated } = preview;
  const [onlyId, otherId] = new Set(Object.values(answers.babyIds).filter(Boolean));
  const name = useBabies().find(({ id }) => id === onlyId && !otherId)?.name;
  const added = t('imports.found.entries', { count: fresh.length });
  const [first, last] = summary.dates?.map((date) => formatDate(date, 'short')) ?? [];
  const counts = [
    ['photos', source.archive?.photoCount ?? 0],
    ['known', entries.length - fresh.length],
    ['repeated', repeated],
    ['leftOut', leftOut.length],
    ['beforeBirth', summary.beforeBirth],
  ] as const;

  return (
    <>
      <Text bold>{name ? t('imports.found.entriesFor', { entries: added, name }) : added}</Text>
      {first && last && <Text>{first === last ? first : t('imports.found.dates', { first, last })}</Text>}
      {counts
        .filter(([, count]) => count > 0)
        .map(([what, count]) => (
          <Text key={what} size="small">
            {t(`imports.found.${what}`, { count })}
          </Text>
        ))}
    </>
  );
}

function StartButton({ source, preview }: { source: Source; preview?: Preview }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  if (!preview) return <Button key="waiting" label={t('imports.title')} disabled onPress={() => undefined} />;
  const count = preview.fresh.length;
  // An archive may still have photos that the family has lost.
  const otherwise = t(source.archive ? 'imports.fillIn' : 'imports.nothingNew');
  return (
    <Button
      label={count > 0 ? t('imports.start', { count }) : otherwise}
      disabled={count === 0 && !source.archive}
      onPress={() => startImport(session, preview)}
    />
  );
}

/** What the chosen files would add, and the questions that they leave open. */
export function PreviewPage({ opened }: { opened: Opened }): ReactElement {
  const { t } = useTranslation();
  const { source, stopped } = opened;
  const babies = useBabies();
  const answers = useAnswers(opened);
  const { preview, isCurrent } = usePreview(source, answers);
  const summary = preview && summaryOf(preview.fresh, babies);

  return (
    <Page
      title={t('imports.title')}
      backTo="/more"
      actions={
        <Button kind="plain" label={t(stopped ? 'common.close' : 'common.cancel')} onPress={closeImport} />
      }
      footer={<StartButton source={source} preview={isCurrent ? preview : undefined} />}
    >
      {stopped && (
        <>
          <Banner icon="pause-circle-outline" title={t(`imports.stopped.${stopped}`)} tone="warm">
            <Text>{t(`imports.stopped.${stopped}Body`)}</Text>
          </Banner>
          <PastImports />
        </>
      )}
      <Banner icon="document-text-outline" title={source.name}>
        {preview && summary ? (
          <Findings source={source} preview={preview} summary={summary} />
        ) : (
          <Text>{t(isAnswered(source, answers) ? 'imports.reading' : 'imports.found.unanswered')}</Text>
        )}
      </Banner>
      {/* The rest of a stopped import must be read as its start was. */}
      {!(stopped && isAnswered(source, answers)) && <Questions opened={opened} answers={answers} />}
      {summary && <KindList kinds={summary.kinds} />}
      {preview && <LeftOutList leftOut={preview.leftOut} />}
    </Page>
  );
}
