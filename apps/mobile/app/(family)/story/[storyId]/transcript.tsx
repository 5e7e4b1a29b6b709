export { TranscriptEditorScreen as default } from '../../../../src/features/story/transcript/transcript-editor-screen';
