import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGestation } from '@/lib/family/ages';
import { useTwins } from '@/lib/family/twins';
import { formatDate } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { birthFacts, birthHref, birthTitle, type StoredBirth } from '@/lib/milestones/birth';
import { photoHref } from '@/lib/milestones/links';
import { ShareCardButton } from '../keepsakes/ShareCardSheet';
import { Button, IconButton } from '../kit/Button';
import { Page } from '../kit/Page';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { Celebration } from '../milestones/Celebration';
import { PhotoGallery } from '../photos/PhotoGallery';

export function BirthPage({ birth, milestone }: StoredBirth): ReactElement {
  const { t } = useTranslation();
  const { id, name, birthDate, dueDate, note } = birth;
  const title = birthTitle(birth);
  const facts = birthFacts(birth, useUnits());
  const twin = useTwins(birth).find(({ born }) => !born);
  const edit = (): void => router.push(birthHref(id, 'edit'));
  return (
    <Page
      title={name}
      backTo="/milestones"
      actions={<IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />}
      footer={
        milestone ? (
          <ShareCardButton milestone={{ ...milestone, title }} />
        ) : (
          <Button icon="create-outline" label={t('birth.fillIn')} onPress={edit} />
        )
      }
    >
      {!milestone?.photoId && (
        <Celebration name="heart" tone="warm">
          <Button kind="plain" icon="camera-outline" label={t('milestones.addPhoto')} onPress={edit} />
        </Celebration>
      )}
      <Column gap="tight" alignItems="center">
        <Text role="heading" aria-level={2} size="page" bold textAlign="center">
          {title}
        </Text>
        <Text color="quiet" textAlign="center">
          {formatDate(birthDate, 'full')}
        </Text>
        {dueDate && (
          <Text color="quiet" textAlign="center">
            {t('birth.facts.gestation', { gestation: formatGestation(dueDate, birthDate) })}
          </Text>
        )}
      </Column>
      {twin && (
        <Button
          kind="soft"
          icon="heart-outline"
          label={t('birth.expecting.twinArrived', { name: twin.name })}
          onPress={() => router.push(birthHref(twin.id, 'new'))}
        />
      )}
      {facts.length > 0 ? (
        <Card>
          <Row flexWrap="wrap" gap="snug">
            {facts.map(({ label, value }) => (
              <Column key={label} accessible flexGrow={1}>
                <Text size="small" color="quiet">
                  {label}
                </Text>
                <Text size="lead" bold>
                  {value}
                </Text>
              </Column>
            ))}
          </Row>
        </Card>
      ) : (
        milestone && <Button kind="plain" label={t('birth.addFacts')} onPress={edit} />
      )}
      {/* Below the facts, which an upright photo would push off the screen. */}
      {milestone?.photoId && (
        <PhotoGallery
          photoIds={milestone.photoIds}
          label={title}
          onOpen={(photoId) => router.push(photoHref(milestone.id, photoId))}
        />
      )}
      {note ? (
        <Card>
          <Text userSelect="text">{note}</Text>
        </Card>
      ) : null}
    </Page>
  );
}
