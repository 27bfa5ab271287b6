import { runCli } from '../shared/cli';
import { runVerifyCommand } from './verifyCommand';

void runCli(runVerifyCommand);
