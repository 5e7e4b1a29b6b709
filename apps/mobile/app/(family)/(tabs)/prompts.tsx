export { PromptsScreen as default } from '../../../src/features/prompts/prompts-screen';
