import { runCli } from '../shared/cli';
import { runValidateCommand } from './validateCommand';

void runCli(runValidateCommand);
