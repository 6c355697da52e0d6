export const family = {
  signIn: {
    tagline: 'The first years, kept together',
    intro: 'Sign in or start with your e-mail. There is no password to remember.',
    email: 'E-mail',
    code: 'Code',
    codeHint: 'Type the 6-digit code for {{email}}.',
    send: 'Send code',
    sendAgain: 'Send a new code',
    sentAgain: 'A new code is on its way.',
    submit: 'Sign in',
  },
  setup: {
    title: 'Family setup',
    how: 'How are you starting?',
    create: 'New family',
    join: 'I have a code',
    createAction: 'Create family',
    joinAction: 'Join family',
    account: 'Sign out or delete this account',
    alreadyInOne: 'You already have a family from another phone, so {{name}} was not added.',
    inviteCode: 'Invite code',
    inviteHint: 'Someone in the family finds it under More, then Settings.',
  },
  detached: {
    title: 'The server does not have you in this family',
    safe: 'It has started over, or gone back to a backup. Keep logging: your entries and photos are safe on this phone, and go out once you are back in.',
    askOwner: 'Ask {{owner}} to open the app and give you a new invite code.',
    inOtherFamily:
      'For now you are in a different family, that of {{owner}}, which gets none of these entries. Leave it first.',
    inOwnFamily: 'For now you own a different family, which gets none of these entries. Delete it first.',
    leaveOther: 'You leave the family that you are in now. The entries on this phone stay.',
    deleteOther:
      'The other family is deleted with all its entries and photos, for everyone in it. The entries on this phone stay. This cannot be undone.',
    signOut:
      'Entries and photos that only this phone has would be lost. To avoid that, cancel and get back into your family first.',
    giveUp: 'Go on without these entries',
    giveUpTitle: 'Remove the entries from this phone?',
    giveUpBody: 'Entries and photos that only this phone has are lost. This cannot be undone.',
    giveUpAction: 'Remove entries',
  },
  baby: {
    name: "Baby's name",
    sex: 'Sex',
    girl: 'Girl',
    boy: 'Boy',
    birthDate: 'Birth date',
    add: 'Add a baby',
    edit: 'Edit baby',
    saved: '{{name}} is saved.',
    delete: 'Delete {{name}}',
    deleteBody:
      '{{name}} leaves every phone in the family, and everyone is told that you did it. For {{days}} days any of you can bring {{name}} back from Settings. After that, every record, milestone, diary entry and photo of {{name}} is erased.',
    deleted: '{{name}} was deleted.',
    serverTooOld: 'A baby can be deleted once your server is updated. Ask whoever runs it.',
    removed: {
      byYou: 'You deleted {{name}}',
      byMember: '{{email}} deleted {{name}}',
      byFormerMember: 'A former caregiver deleted {{name}}',
      body: 'Every entry and photo is kept for {{days}} days from {{date}}, and then erased.',
      bringBack: 'Bring back {{name}}',
      back: '{{name}} is back, with every entry.',
      dismiss: 'Got it',
    },
  },
  title: 'Account',
  signedInAs: 'Signed in as {{email}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your entries leave this phone, and come back when you sign in. Unsaved drafts do not.',
    anyway: 'Sign out anyway',
  },
  leave: {
    action: 'Leave family',
    title: 'Leave the family?',
    body: 'Its babies and entries leave your phones. The entries you added stay with the family.',
  },
  deleting: {
    family: 'Delete family',
    familyBody:
      'Every baby, entry and photo is deleted, on the server and on the phones of everyone in the family. Your account stays. This cannot be undone.',
    account: 'Delete account',
    accountBody: {
      owner:
        'Your account is deleted, and with it the family: every baby, entry and photo, for everyone in it. This cannot be undone.',
      caregiver:
        'Your account is deleted. The entries you added stay with the family, without your name. This cannot be undone.',
      alone: 'Your account is deleted. This cannot be undone.',
    },
    type: 'Type {{word}} to confirm',
    hint: 'In capital letters.',
    action: 'Delete for good',
  },
  ended: {
    refresh_refused: 'Sign in again to keep syncing. Nothing on this phone is lost.',
    account_deleted: 'Your account has been deleted.',
  },
} as const;
