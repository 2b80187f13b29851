const axeSource = require('axe-core').source;

// Serious and critical faults, as "rule: element": of one rule, or of all.
async function axeFaults(page, rule) {
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axeSource);
  }
  const {violations} = await page.evaluate(
    runOnly => window.axe.run({resultTypes: ['violations'], runOnly}),
    rule,
  );
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
}

// Text that runs off the screen, or out of the control that holds it. Text in a
// strip that scrolls sideways, or cut with an ellipsis on purpose, does not count.
const clippedText = page =>
  page.evaluate(() => {
    const scope = document.querySelector('[aria-modal]') ?? document.body;
    const isIn = (node, test) =>
      node && (test(node) || isIn(node.parentElement, test));
    const isStrip = node =>
      getComputedStyle(node).overflowX === 'auto' ||
      node.dataset.testid === 'map tags';
    const hasEllipsis = node =>
      getComputedStyle(node).textOverflow === 'ellipsis';
    return [...scope.querySelectorAll('[dir=auto]:not(input, textarea)')]
      .filter(node => node.checkVisibility())
      .filter(node => {
        const box = node.getBoundingClientRect();
        const holder = (
          node.closest('[tabindex]:is(button, [role]):not([role=region])') ??
          node
        ).getBoundingClientRect();
        const isOffScreen =
          (box.left < -1 || box.right > innerWidth + 1) && !isIn(node, isStrip);
        const isCut =
          node.scrollWidth > node.clientWidth + 1 && !hasEllipsis(node);
        return (
          isOffScreen ||
          isCut ||
          box.right > holder.right + 1 ||
          box.bottom > holder.bottom + 1
        );
      })
      .map(node => node.textContent.slice(0, 60));
  });

// Text that is still under a floating button when its list is scrolled to the end.
const coveredText = page =>
  page.evaluate(() => {
    const button = [
      ...document.querySelectorAll('[data-testid=floating]'),
    ].find(node => node.checkVisibility());
    if (!button) {
      return [];
    }
    const scrollLeftOver = node =>
      node
        ? scrollLeftOver(node.parentElement) +
          (getComputedStyle(node).overflowY === 'auto'
            ? node.scrollHeight - node.clientHeight - node.scrollTop
            : 0)
        : 0;
    const {top, bottom, left} = button.getBoundingClientRect();
    return [...button.closest('[role=main]').querySelectorAll('[dir=auto]')]
      .filter(node => node.checkVisibility() && !button.contains(node))
      .filter(node => {
        const box = node.getBoundingClientRect();
        const rise = scrollLeftOver(node.parentElement);
        return (
          box.right > left && box.bottom - rise > top && box.top - rise < bottom
        );
      })
      .map(node => node.textContent.slice(0, 60));
  });

// Does to the page what a phone's largest text setting does. As on a phone, icons
// and the tab bar's names stay small. Resolves to a way back.
async function doubleText(page) {
  const css = await page.evaluate(() => {
    const rules = [...document.styleSheets]
      .flatMap(sheet => [...sheet.cssRules])
      .filter(rule => rule.selectorText);
    const fixed = rules
      .filter(({style}) => /Lucide|Ionicons/.test(style.fontFamily))
      .map(rule => rule.selectorText)
      .concat("[data-testid='project tab'] *");
    return rules
      .flatMap(({selectorText, style}) =>
        ['font-size', 'line-height']
          .filter(name => style.getPropertyValue(name).endsWith('px'))
          .map(
            name =>
              `${selectorText}:not(${fixed}) {${name}: calc(2 * ${style.getPropertyValue(name)})}`,
          ),
      )
      .join('\n');
  });
  const added = await page.addStyleTag({content: css});
  return () => added.evaluate(node => node.remove());
}

module.exports = {axeFaults, clippedText, coveredText, doubleText};
