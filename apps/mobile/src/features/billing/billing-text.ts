import { createTranslator, type ErrorMessageOverrides } from '../../shared/i18n';

export const t = createTranslator({
  eyebrow: 'Time to record',
  title: 'Plans',
  planNames: {
    keepsake: 'Keepsake',
    legacy: 'Legacy',
    family_keepsake: 'Family Keepsake',
    family_legacy: 'Family Legacy',
  },
  usage: {
    ownPlan: '%{planName} plan',
    seat: '%{planName} seat',
    minutesLeft: { one: 'minute left', other: 'minutes left' },
    secondsLeft: { one: 'second left', other: 'seconds left' },
    progressLabel: 'Recording time left this month',
    used: '%{usedMinutes} of %{monthlyMinutes} used',
    resets: 'Resets %{date}',
    pendingPlan: 'Changes to %{planName} on %{date}.',
  },
  free: {
    eyebrow: 'Free reader',
    title: 'Reading and listening are always free',
    message: 'Only recording needs a plan.',
  },
  request: {
    eyebrow: 'A story to tell',
    message: 'A relative with a plan can record you, or you can choose a plan below.',
    action: 'Ask someone to record me',
    sent: 'We’ve asked your family. It’s now in the Prompts of everyone who can record.',
    waiting: 'Nobody in the family can record yet. They’ll see your request once they have a plan.',
  },
  offers: {
    individual: 'For one person',
    family: 'For the whole family',
    perMonth: 'a month',
    priceError: 'The store didn’t send its prices.',
    hours: '%{count} hours of recording a month',
    hoursPerSeat: '%{count} hours a month for each seat',
    seats: '%{count} seats, including yours',
    voice: 'Voice',
    voiceAndVideo: 'Voice and video',
    choose: 'Choose %{planName}',
    stay: 'Stay on %{planName}',
    current: 'Your plan',
    currentSeat: 'You have a seat',
    next: 'Starts %{date}',
    ownerOnly: 'The family’s owner buys these and can give you a seat.',
    terms:
      'Plans renew every month until you cancel. Unused minutes don’t carry over, and your stories stay if a plan ends.',
  },
  unavailable: {
    title: 'Plans can’t be bought in this app yet',
    message: 'Whoever runs Oftentold for your family can add one to your account.',
  },
  purchase: {
    purchased: 'Thank you. Your plan is updated.',
    pending: {
      title: 'Waiting for approval',
      message: 'Your plan starts as soon as the store confirms the payment.',
    },
    cancelled: 'Purchase cancelled. You weren’t charged.',
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your payment details in the store, then try again.',
    },
    unconfirmed: 'We couldn’t confirm your purchase',
  },
  restore: {
    action: 'Restore purchases',
    restored: 'Your plan is restored.',
    not_found: 'We found no plan to restore.',
    failed: 'The store didn’t answer. Please try again.',
    unavailable: 'There’s nothing to restore, because plans can’t be bought in this app yet.',
  },
  errors: {
    purchase_invalid: 'The store didn’t recognise this purchase.',
    purchase_bound_to_other_user:
      'This purchase belongs to another Oftentold account. Sign in with that account to use it.',
    family_plan_requires_owner: 'Only the owner of a family can use a family plan.',
    unreachable:
      'We can’t reach Oftentold. Anything you paid for is added when you’re back online.',
  },
});

export const PURCHASE_ERROR_MESSAGES: ErrorMessageOverrides = {
  purchase_invalid: t('errors.purchase_invalid'),
  purchase_bound_to_other_user: t('errors.purchase_bound_to_other_user'),
  family_plan_requires_owner: t('errors.family_plan_requires_owner'),
  unreachable: t('errors.unreachable'),
};
