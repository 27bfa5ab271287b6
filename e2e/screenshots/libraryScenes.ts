import { createSpaceHistory, SPACE_FACT_IDS, USER_FACT } from './sampleData';

function openSegment(segment) {
  return ({ pressRow }) => pressRow(`library.${segment}.title`, 'tab');
}

function searchHistory(query) {
  return async (app) => {
    await openSegment('history')(app);
    await app.fillField('library.history.search', query);
  };
}

/** The Library, the fact detail and the editor. */
export const LIBRARY_SCENES = {
  'library-saved': { url: '/library' },
  'library-saved-empty': { url: '/library', data: {} },
  'library-history': { url: '/library', run: openSegment('history') },
  'library-history-empty': { url: '/library', data: {}, run: openSegment('history') },
  'library-user-facts': { url: '/library', run: openSegment('userFacts') },
  'library-user-facts-empty': { url: '/library', data: {}, run: openSegment('userFacts') },
  'library-search': { url: '/library', run: searchHistory('moon') },
  'library-search-empty': { url: '/library', run: searchHistory('zzzz') },
  detail: { url: `/fact/${SPACE_FACT_IDS[0]}`, data: createSpaceHistory(0) },
  'detail-user-fact': { url: `/fact/${USER_FACT.id}` },
  editor: { url: '/editor' },
  'editor-topic': { url: '/editor', run: ({ pressRow }) => pressRow('editor.topic') },
  'editor-errors': {
    url: '/editor',
    async run({ fillField, pressControl }) {
      await fillField('editor.fields.sourceUrl', 'ftp://example.com');
      await pressControl('editor.save');
    },
  },
  'editor-discard': {
    url: '/editor',
    async run({ fillField, pressControl }) {
      await fillField('editor.fields.text', USER_FACT.text);
      await pressControl('common.close');
    },
  },
  'editor-delete': {
    url: `/editor?factId=${USER_FACT.id}`,
    run: ({ pressControl }) => pressControl('editor.delete'),
  },
};
