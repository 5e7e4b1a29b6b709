import { createTranslator } from '../../shared/i18n';

export const treeText = createTranslator({
  personCount: { one: '1 person', other: '%{count} people' },
  emptyEyebrow: 'Family tree',
  addPerson: 'Add person',
  importTree: 'Import a family tree file',
  offline: 'Offline. Showing the saved tree.',
  empty: {
    title: 'Add yourself first',
    message: 'Then add the people whose stories you want to keep.',
    action: 'Add myself',
  },
  single: {
    question: 'Whose stories do you want to keep?',
    action: 'Add a relative',
  },
  node: {
    selfLabel: '%{description}, you',
    hint: 'Opens their book',
    openBook: 'Open book',
    edit: 'Edit details',
    addRelative: 'Add a relative',
    hiddenRelatives: '+%{count}',
    showRelatives: {
      one: 'Show 1 more relative of %{name}',
      other: 'Show %{count} more relatives of %{name}',
    },
  },
  neighborhood: 'Closest to %{name}',
  controls: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomLevel: '%{percent}%',
    fit: 'Fit the tree on the screen',
    showList: 'Show as a list',
    showTree: 'Show as a tree',
  },
  list: {
    search: 'Find a person',
    showInTree: 'Show %{name} in the tree',
    addName: 'Add “%{name}”',
    noMatchTitle: 'Nobody by that name',
    noMatchMessage: 'Check the spelling, or add them to the tree.',
  },
  claim: {
    title: '%{userName} says they are %{personName}',
    message: 'If you confirm, they can look after these stories and delete them.',
    approve: 'Confirm',
    reject: 'Decline',
  },
});
