import { createTranslator } from '../shared/i18n';

export const t = createTranslator({
  tabs: {
    index: 'Tree',
    record: 'Record',
    prompts: 'Prompts',
    me: 'Me',
  },
  tabWithBadge: { one: '%{label}, 1 waiting', other: '%{label}, %{count} waiting' },
  notFound: {
    title: 'This page isn’t here',
    message: 'The link may be incomplete or out of date.',
    action: 'Go to the tree',
  },
});
