const {test, expect} = require('./support/fixtures');
const {
  button,
  checkbox,
  namesOf,
  tab,
  tap,
  toggle,
} = require('./support/steps');

// Every card has this button, where praise has no tick.
const cardsOf = page => button(page, /^More for (?!Long novel)/);

const scrollerOf = control =>
  control.evaluateHandle(node => {
    while (
      node.scrollHeight <= node.clientHeight ||
      getComputedStyle(node).overflowY !== 'auto'
    ) {
      node = node.parentElement;
    }
    return node;
  });

async function scrollsToItsEnd(page) {
  const mounted = page.locator('[aria-label^="More for "]');
  const scroller = await scrollerOf(cardsOf(page).first());

  for (const share of [0.001, 0.3, 0.7]) {
    await scroller.evaluate(
      (node, at) => (node.scrollTop = node.scrollHeight * at),
      share,
    );
    await expect(cardsOf(page).and(page.locator(':visible'))).not.toHaveCount(
      0,
    );
    expect(await mounted.count()).toBeLessThan(100);
  }
  // The last group is "No section", and its praise comes last.
  await expect(async () => {
    await scroller.evaluate(node => (node.scrollTop = node.scrollHeight));
    await expect(button(page, /, Praise/).first()).toBeVisible({
      timeout: 1000,
    });
    const gap = await mounted.evaluateAll(
      nodes =>
        innerHeight -
        Math.max(...nodes.map(node => node.getBoundingClientRect().top)),
    );
    expect(gap).toBeGreaterThan(100);
    expect(gap).toBeLessThan(400);
  }).toPass({timeout: 20_000});

  await tap(page, 'Sections & drafts');
  await expect(button(page, 'Chapter 1')).toBeVisible();
  expect(await mounted.count()).toBeLessThan(100);
  await tap(page, 'Back');
}

async function showsItsTopAfterAFilter(page) {
  const notes = checkbox(page, /^Complete /);
  await expect(notes.first()).toBeVisible();
  const [first] = await namesOf(notes);
  const scroller = await scrollerOf(notes.first());
  await scroller.evaluate(node => (node.scrollTop = node.scrollHeight / 2));
  await expect(checkbox(page, first)).toBeHidden();
  await expect(cardsOf(page).first()).toBeVisible();

  await toggle(page, 'Flagged').click();
  await expect(button(page, /, Flagged/).nth(4)).toBeVisible();
  await tap(page, 'Clear filters');
  await expect(checkbox(page, first)).toBeInViewport();
}

async function keepsTheMapsNamesInView(page) {
  await page.setViewportSize({width: 360, height: 740});
  await tab(page, 'Agreement').click();
  await tab(page, 'By section').click();
  const cells = button(page, / in Chapter \d+, /);
  const tags = page.getByTestId('map tags').getByRole('button');
  const boxesOf = locator =>
    locator.evaluateAll(nodes =>
      nodes.map(node => ({
        name: node.ariaLabel,
        text: node.textContent,
        ...node.getBoundingClientRect().toJSON(),
      })),
    );

  await expect(cells.first()).toBeVisible();
  const shown = (await boxesOf(tags)).filter(box => box.right <= 360);
  expect(shown.length).toBeGreaterThanOrEqual(4);
  shown
    .slice(1)
    .forEach((box, index) =>
      expect(box.left).toBeGreaterThanOrEqual(shown[index].right),
    );
  for (const {name, text} of await boxesOf(cells)) {
    expect(name).toContain(`, ${text || 0} of `);
  }

  await cells.first().hover();
  await page.mouse.wheel(1500, 0);
  await page.mouse.wheel(0, 1500);
  await expect(async () => {
    const cell = (await boxesOf(cells)).find(
      box =>
        box.left > 110 && box.right < 340 && box.top > 400 && box.top < 600,
    );
    const [, tag, section] = cell.name.match(/^(.+) in (Chapter [34]\d),/);
    const [column] = await boxesOf(tags.and(button(page, tag)));
    const [row] = await boxesOf(button(page, section));
    expect(
      Math.abs(column.left + column.right - cell.left - cell.right),
    ).toBeLessThan(4);
    expect(
      Math.abs(row.top + row.bottom - cell.top - cell.bottom),
    ).toBeLessThan(4);
    expect([row.left >= 0, column.top > 0]).toEqual([true, true]);
  }).toPass({timeout: 15_000});
}

test('2,000 notes keep under 100 rows mounted, and a map of 60 sections keeps its names in view', async ({
  page,
  baseURL,
}) => {
  const {restoreInto} = await import('../bench/browser.mjs');
  await restoreInto(page, baseURL, {notes: 2000, seed: 1});
  await tap(page, 'Long novel, 2,000 notes');
  await showsItsTopAfterAFilter(page);
  await scrollsToItsEnd(page);
  await keepsTheMapsNamesInView(page);
});
