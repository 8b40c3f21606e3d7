/** Which folder may import which. docs/architecture.md shows the same table. */

export const TEST_CODE = ['**/*.spec.{ts,tsx}', '*/test/**', 'mobile/checks/**'];

const otherTests = { regex: '\\.spec(\\.tsx?)?$', message: 'Nothing imports a test.' };

const pricingInsides = {
  regex: '^(@mennyi/|(\\.\\./)+)pricing/',
  message: 'Import from "@mennyi/pricing": its insides are private.',
};

const anythingButZod = {
  regex: '^(?!zod$|\\.)',
  message: 'pricing/ runs on phones and servers alike, so it imports only itself and zod.',
};

const dataLayer = {
  regex: '^(\\.\\./)+(api|storage)/',
  allowTypeImports: true,
  message: 'Screens reach the network and storage through a context.',
};

const appState = {
  regex: '^(\\.\\./)+(api|storage|context|screens)/',
  message: 'Shared components take their data as props.',
};

function workspaces(...names) {
  return {
    regex: `^(@mennyi/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message: `This folder may not import from ${names.join(', ')}.`,
  };
}

function forbid(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [otherTests, ...patterns] }] },
  };
}

const testsIn = folder => TEST_CODE.map(tests => [`${folder}/**`, tests]);
const mobile = [pricingInsides, workspaces('backend', 'dev', 'e2e')];

// A later entry replaces an earlier one for the files that both match.
export default [
  forbid(['pricing/**'], [anythingButZod, workspaces('mobile', 'backend', 'dev', 'e2e')]),
  forbid(['mobile/**'], mobile),
  forbid(['mobile/src/screens/**'], [...mobile, dataLayer]),
  forbid(['mobile/src/components/**'], [...mobile, appState]),
  forbid(['backend/**'], [pricingInsides, workspaces('mobile', 'dev', 'e2e')]),
  forbid(['dev/**'], [pricingInsides, workspaces('e2e')]),
  forbid(['e2e/**'], [pricingInsides]),
  forbid(testsIn('pricing'), [workspaces('mobile', 'backend', 'e2e')]),
  forbid(testsIn('mobile'), [pricingInsides, workspaces('backend', 'e2e')]),
  forbid(testsIn('backend'), [pricingInsides, workspaces('mobile', 'e2e')]),
];
