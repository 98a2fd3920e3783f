import { readRoster, ROSTER_LIMITS } from '@/lib/roster';
import { DEFAULT_SETTINGS } from '@/lib/settings';
import { runReaderCommand } from './readerCommand';
import { rosterJson } from './rosterJson';

runReaderCommand(ROSTER_LIMITS, (pages, context) => rosterJson(readRoster(pages, { ...DEFAULT_SETTINGS, ...context })));
