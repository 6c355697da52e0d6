import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FamilyMember } from '@/domain/protocol';
import { deleteMember } from '@/lib/core/api/calls';
import { useAccount, useFamily, useSession } from '@/lib/core/session/state';
import { changeFamily } from '@/lib/family/changes';
import { useCall } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { IconButton } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { members, ownerId } = useFamily();
  const { user } = useAccount();

  const [remove] = useCall(async ({ userId, email }: FamilyMember) => {
    const title = t('settings.members.removeTitle');
    const body = t('settings.members.removeBody', { email });
    if (!(await confirmDestroying(title, body, t('settings.members.removeAction')))) return;
    await changeFamily(session, (api) => deleteMember(api, userId));
    showSnackbar({ message: t('settings.members.removed', { email }) });
  });

  return (
    <Card paddingVertical="snug" paddingRight="tight">
      {members.map((member) => {
        const role = t(`settings.members.${member.role}`);
        return (
          <Row key={member.userId} minHeight="target">
            <Column flex={1}>
              <Text>{member.email}</Text>
              <Text size="small" color="quiet">
                {member.userId === user.id ? t('settings.members.you', { role }) : role}
              </Text>
            </Column>
            {user.id === ownerId && member.userId !== ownerId && (
              <IconButton
                icon="person-remove-outline"
                color="quiet"
                label={t('settings.members.remove', { email: member.email })}
                onPress={() => remove(member)}
              />
            )}
          </Row>
        );
      })}
    </Card>
  );
}
