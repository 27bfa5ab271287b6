export { DailyQuizScreen as default } from '../src/screens/quiz/DailyQuizScreen';
