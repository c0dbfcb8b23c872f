import { fireEvent, render, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices.js';
import { createPlanStore } from '../../../test/support/planFixtures.js';
import { App } from '../../App.jsx';

const TIMEOUT_MS = 120_000;

async function pressText(text) {
  fireEvent.press(await screen.findByText(text, {}, { timeout: TIMEOUT_MS }));
}

test(
  'a project gets a plan, a shopping list and a thumbnail',
  async () => {
    const { services } = createTestServices();
    await createPlanStore({ storage: services.storage });
    await services.billing.purchase('yearly');
    render(<App services={services} />);

    for (const text of [
      'Baby Stars',
      'Plan this quilt',
      'Half-Square Triangle',
      'Size',
      'Layout',
      'Borders',
      'Fabrics',
      'Cut',
      'Shop',
      'Add to list',
    ])
      await pressText(text);
    expect(await screen.findByText('View list', {}, { timeout: TIMEOUT_MS })).toBeOnTheScreen();
    expect(
      await screen.findAllByTestId(
        'plan-thumbnail',
        { includeHiddenElements: true },
        { timeout: TIMEOUT_MS },
      ),
    ).toHaveLength(2);
  },
  TIMEOUT_MS,
);
