// A module script of the app's page, added after axe-core.
const { Color, getContrast } = window.axe.commons.color;

const MIN_TARGET_SIZE = 48;
const MIN_FONT_SIZE = 14;
const MIN_CONTRAST = 4.5;
const TARGETS =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
const RAW_TEXT =
  /\b[a-z]+_[a-z]+\b|\d{4}-\d\d-\d\d|undefined|\bnull\b|NaN|Invalid date|\[object/;
const ACCESSIBLE_NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];

/** The topmost sheet, or else the app, with the `{ element, text }` of everything shown in it. */
function getTopLayer() {
  const root = [...document.querySelectorAll('#root, [aria-modal]')].at(-1);
  const getOwnText = ({ childNodes, placeholder, value }) =>
    [...childNodes]
      .filter(node => node instanceof Text)
      .map(node => node.data)
      .join('') ||
    value ||
    placeholder ||
    '';

  const nodes = [...root.querySelectorAll(':not(select, option)')]
    .filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    )
    .map(element => ({ element, text: getOwnText(element) }));
  return { root, nodes };
}

function findLayoutFaults({ nodes }) {
  return nodes.flatMap(({ element, text }) => {
    const { width, height, left, right } = element.getBoundingClientRect();
    const { display, fontSize } = getComputedStyle(element);
    // WCAG exempts a link within a sentence.
    const isTarget = element.matches(TARGETS) && display !== 'inline';

    return Object.entries({
      'small-target':
        isTarget && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE,
      'small-text': text && parseFloat(fontSize) < MIN_FONT_SIZE,
      'horizontal-overflow':
        (text || isTarget) &&
        (Math.round(left) < 0 || Math.round(right) > window.innerWidth),
      // A link's random token can hold anything.
      'raw-text':
        !element.closest('[role=link]') &&
        RAW_TEXT.test(`${text} ${element.ariaLabel ?? ''}`),
    })
      .filter(([, isFaulty]) => isFaulty)
      .map(([rule]) => ({
        rule,
        text: element.ariaLabel ?? element.textContent,
      }));
  });
}

function getColor(element, property) {
  return new Color().parseString(getComputedStyle(element)[property]);
}

function getBackground(element) {
  const color = getColor(element, 'backgroundColor');
  return color.alpha === 1 ? color : getBackground(element.parentElement);
}

// axe's own contrast rule gives no result for text that is scrolled out of view,
// or that lies under a transparent view such as the toasts' layer.
function findContrastFaults({ nodes }) {
  return nodes
    .filter(({ element, text }) => {
      const color = text && getColor(element, 'color');
      return (
        color.alpha > 0 &&
        getContrast(getBackground(element), color) < MIN_CONTRAST
      );
    })
    .map(({ text }) => ({ rule: 'low-contrast', text }));
}

async function findNameFaults({ root }) {
  const { violations } = await window.axe.run(root, {
    runOnly: ACCESSIBLE_NAME_RULES,
    iframes: false,
    selectors: false,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html }) => ({ rule: 'no-accessible-name', text: html })),
  );
}

window.pageChecks = {
  listContrastFaults: () => findContrastFaults(getTopLayer()),

  async listFaults() {
    const layer = getTopLayer();
    return [
      ...findLayoutFaults(layer),
      ...findContrastFaults(layer),
      ...(await findNameFaults(layer)),
    ];
  },

  /** The first background is that of the navigator, which follows the theme. */
  isDarkTheme: () =>
    [...document.querySelectorAll('#root div')]
      .values()
      .map(element => getColor(element, 'backgroundColor'))
      .find(color => color.alpha === 1)
      .getRelativeLuminance() < 0.5,
};
