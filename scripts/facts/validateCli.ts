import { runCli } from './cli';
import { runValidateCommand } from './validateCommand';

void runCli(runValidateCommand);
