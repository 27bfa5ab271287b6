import { runCli } from './cli';
import { runIllustrationsCommand } from './illustrationsCommand';

void runCli(runIllustrationsCommand);
