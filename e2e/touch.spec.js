const {test, expect} = require('./support/fixtures');
const {addFeedback, button, sheet, startInProject} = require('./support/steps');

test.use({hasTouch: true, isMobile: true});

test('a finger’s long press opens a note’s menu, and its swipe uncovers Delete', async ({
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  async function touchNote(name) {
    await button(page, name).hover();
    const y = (await button(page, name).boundingBox()).y + 20;
    await touch('touchStart', {x: 300, y});
    return y;
  }
  await startInProject(page);
  await addFeedback(page, {reader: 'Reader A', notes: ['One', 'Two']});

  await touchNote('Two');
  await expect(sheet(page)).toBeVisible();
  await touch('touchEnd');
  await button(sheet(page), 'Flag').tap();
  await expect(button(page, 'Two, Reader A, Flagged')).toBeVisible();

  const y = await touchNote('One');
  for (let x = 280; x > 140; x -= 20) {
    await touch('touchMove', {x, y});
  }
  // Lifted at speed, it would start a fling, which the next tap only stops.
  await page.waitForTimeout(200);
  await touch('touchEnd');
  await button(page, 'Delete').tap();
  await expect(button(page, 'One')).toBeHidden();
  await expect(button(page, 'Delete')).toBeHidden();
});
