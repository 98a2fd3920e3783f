import { BID_LIMITS, readBids } from '@/lib/bids';
import { bidsJson } from './bidsJson';
import { runReaderCommand } from './readerCommand';

runReaderCommand(BID_LIMITS, async (pages, context) => bidsJson(await readBids(pages, context)));
