export { PracticeQuizScreen as default } from '../../../src/screens/quiz/PracticeQuizScreen';
