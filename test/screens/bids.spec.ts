import { expect } from '../support/app';
import { confirmPackage, importPackage, openBids, previewPackage, starLines } from '../support/bids';
import { tour } from '../support/tour';

tour('from a package to a bid @bids', async (app, shoot) => {
  await openBids(app, 'BWI');
  await shoot('bids-empty');
  await previewPackage(app, 'reissue-1');
  await expect(app.button('Import 40 lines')).toBeVisible();
  await shoot('bids-preview');
  await confirmPackage(app);
  await app.press('Bid plan');
  await shoot('bids-plan-empty');
  await app.press('Browse lines');
  await starLines(app, ['003']);
  await shoot('bids-list');
  await app.press(/^Line 003/);
  await shoot('bids-line');
  await app
    .text(/^Release/)
    .nth(2)
    .scrollIntoViewIfNeeded();
  await shoot('bids-line-days');
  await app.press('Back');
  await app.choose('Weekends off');
  await app.press('Filter');
  await app.role('checkbox', 'Saturday 12 June').click();
  await app.role('checkbox', 'Sunday 13 June').click();
  await shoot('bids-filter');
  await app.role('checkbox', /^ATL/).click();
  await app.role('checkbox', 'Other').click();
  await shoot('bids-filter-end');
  await app.press(/^Show \d/);
  await shoot('bids-no-match');
  await app.press('Show all lines');
  await app.press('Add all shown');
  await shoot('bids-sorted');
  await app.page.reload();
  await app.press('Packages');
  await shoot('bids-packages');
  await previewPackage(app, 'reissue-2');
  await expect(app.text('Update reissue-1.pdf')).toBeVisible();
  await shoot('bids-reissue');
  await confirmPackage(app);
  await app.press(/^Bid plan/);
  await app.press(/^Choice 2 /);
  await app.field('Note').fill('Home for the wedding');
  await shoot('bids-choice');
  await app.press('Close');
  await shoot('bids-plan');
  await app.press('Share bid');
  await shoot('bids-share');
  await app.press('Close');
  await app.press('Tick off');
  await app.role('checkbox', /^Choice 1:/).click();
  await shoot('bids-tick-off');
});

tour('a package that gives only the days on which trips start @bids', async (app, shoot) => {
  await openBids(app, 'IND');
  await importPackage(app, 'line-report-2');
  await shoot('bids-list-starts');
  await app.press(/^Line 1 /);
  await shoot('bids-line-starts');
});
