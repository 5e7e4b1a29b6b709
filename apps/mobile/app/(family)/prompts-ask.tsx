export { AskQuestionScreen as default } from '../../src/features/prompts/ask-question-screen';
