import { runReplayCommand } from './replayCommand';

void runReplayCommand(process.argv.slice(2)).then((exitCode) => {
  process.exitCode = exitCode;
});
