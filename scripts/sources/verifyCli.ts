import { runCli } from '../facts/cli';
import { runVerifyCommand } from './verifyCommand';

void runCli(runVerifyCommand);
