import { formatInviteCode, type Invite } from '@oftentold/contracts';
import { fontFamilies, spacing } from '@oftentold/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, HeroCard, Text } from '../../shared/components';
import { showActionMenu } from '../../shared/feedback';
import { formatDayMonth } from '../../shared/i18n';
import { PersonPickerSheet } from '../people/person-picker-sheet';
import { useTreeQuery } from '../people/person-queries';
import { showFamilyError } from './family-feedback';
import { t } from './family-text';
import { useCreateInviteMutation } from './invite-queries';
import { useInviteActions } from './use-invite-actions';

function InviteCodeCard({ invite }: { invite: Invite }): ReactElement {
  const { code, personName, expiresAt } = invite;
  const { shareInvite, copyInvite } = useInviteActions(invite);

  return (
    <HeroCard tone="primary">
      <View style={styles.summary}>
        <Text variant="eyebrow">
          {personName ? t('invites.codeForPerson', { personName }) : t('invites.code')}
        </Text>
        <Text selectable variant="title" maxFontSizeMultiplier={1.1} style={styles.code}>
          {formatInviteCode(code)}
        </Text>
        <Text variant="secondary">
          {t('invites.validity', { date: formatDayMonth(expiresAt) })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          icon="share"
          label={t('invites.share')}
          onPress={shareInvite}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="copy"
          label={t('invites.copy')}
          onPress={copyInvite}
          style={styles.action}
        />
      </View>
    </HeroCard>
  );
}

/** Shows the newest pending invite, and creates invites. */
export function InviteCard({ invite }: { invite: Invite | undefined }): ReactElement {
  const createMutation = useCreateInviteMutation();
  const persons = useTreeQuery().data?.persons ?? [];
  const linkedPersonIds = persons.filter((person) => person.linkedUserId).map(({ id }) => id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function createInvite(personId: string | null): void {
    createMutation.mutate(personId, { onError: showFamilyError });
  }

  function showCreateMenu(): void {
    showActionMenu({
      title: t('invites.createAnother'),
      actions: [
        { icon: 'key', label: t('invites.create'), onPress: () => createInvite(null) },
        { icon: 'tree', label: t('invites.createForPerson'), onPress: openPicker },
      ],
    });
  }

  return (
    <>
      {invite ? (
        <>
          <InviteCodeCard invite={invite} />
          <Button
            variant="tonal"
            icon="personAdd"
            label={t('invites.createAnother')}
            isBusy={createMutation.isPending}
            onPress={showCreateMenu}
          />
        </>
      ) : (
        <HeroCard>
          <View style={styles.summary}>
            <Text variant="section">{t('invites.introTitle')}</Text>
            <Text variant="secondary">{t('invites.introMessage')}</Text>
          </View>
          <Button
            label={t('invites.create')}
            isBusy={createMutation.isPending}
            onPress={() => createInvite(null)}
          />
          <Button variant="text" label={t('invites.createForPerson')} onPress={openPicker} />
        </HeroCard>
      )}
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={t('invites.pickerTitle')}
        excludedPersonIds={linkedPersonIds}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(person) => createInvite(person.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.xs,
  },
  code: {
    fontFamily: fontFamilies.mono,
    letterSpacing: 3,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  action: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
  },
});
