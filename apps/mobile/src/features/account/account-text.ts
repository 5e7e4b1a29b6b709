import { createTranslator } from '../../shared/i18n';

export const t = createTranslator({
  me: {
    eyebrow: { owner: '%{familyName} · Owner', member: '%{familyName} · Member' },
    seePlans: 'See plans',
    planError: 'Your plan didn’t load.',
    family: 'Family',
    invite: { owner: 'Invite and seats', member: 'Members and seats' },
    pendingInvites: '%{count} pending',
    uploads: 'Uploads',
    export: 'Download everything',
    importTree: 'Import a family tree',
    deleted: 'Recently deleted',
    account: 'Account',
    name: 'Change your name',
    families: 'Your families',
    passkeys: 'Passkeys',
    restore: 'Restore purchases',
    restoring: 'Checking…',
    about: 'About Oftentold',
    signedInAs: 'Signed in as %{email}',
    menu: 'Account options',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your stories stay with your family. Sign in again as %{email} to see them.',
    unsentMessage: {
      one: '1 recording hasn’t been sent yet. It stays on this phone and is sent when you sign in again as %{email}.',
      other:
        '%{count} recordings haven’t been sent yet. They stay on this phone and are sent when you sign in again as %{email}.',
    },
  },
  deletion: {
    action: 'Delete account',
    eyebrow: 'This can’t be undone',
    summary: 'Your name, e-mail address, passkeys and plan are removed for good.',
    unsent: {
      one: '1 recording is still only on this phone. It can’t be sent once your account is gone.',
      other:
        '%{count} recordings are still only on this phone. They can’t be sent once your account is gone.',
    },
    openUploads: 'Open Uploads',
    subscription: 'If you pay through an app store, cancel the subscription there too.',
    storyCount: {
      one: '1 story told by %{tellerName}',
      other: '%{count} stories told by %{tellerName}',
    },
    soleMemberTitle: '%{familyName} will be deleted',
    soleMemberMessage:
      'You’re its only member, so its tree, stories and photos go with your account.',
    exportFirst: 'Download everything first',
    successorTitle: 'New owner of %{familyName}',
    successorError: 'Choose who will look after the family.',
    successorChanged: 'The members of your family have changed. Check this page again.',
    storiesTitle: 'Stories you recorded',
    transfer: 'Leave them with the family',
    transferDetail: 'They stay in the books, in the owner’s care.',
    delete: 'Delete them',
    deleteDetail: 'Their recordings, words and photos are erased for everyone.',
    keptTitle: 'Your family keeps',
    lossTitle: 'Your family would lose',
    confirmTitle: 'Delete your account?',
    confirmKept: 'Your family keeps all its stories. Your account can’t be brought back.',
    confirmNoStories: 'Your account can’t be brought back.',
    confirmLoss: {
      one: '1 story will be erased for good, with its recording. This can’t be undone.',
      other:
        '%{count} stories will be erased for good, with their recordings. This can’t be undone.',
    },
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted.',
  },
});
