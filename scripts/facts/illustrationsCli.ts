import { runCli } from '../shared/cli';
import { runIllustrationsCommand } from './illustrationsCommand';

void runCli(runIllustrationsCommand);
