import { screen } from '@testing-library/react-native';

import { renderApp } from '@testing/render-app';

import { pressButton } from '../press-control';

describe('acceptance check 1: fresh install', () => {
  test('opens on an empty dashboard named "My dashboard"', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'My dashboard' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No cards yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add card' })).toBeOnTheScreen();
  });

  test('has one dashboard', async () => {
    await renderApp();

    await pressButton('My dashboard, switch dashboard');

    expect(screen.getAllByRole('button', { name: /, (No|\d+) cards?$/ })).toHaveLength(1);
  });
});
