import { buildDecision } from '@journal/core/testing';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { OverlayHost } from '@/components/ui';
import { withPickedFiles } from '@/lib/files/pickFile';
import { offerPdf } from '@/lib/sharing/offerPdf';
import DataSections from '@/screens/data/DataSections';

import { decisions, launch } from '../support/app';

jest.mock('@/lib/files/pickFile', () => ({ withPickedFiles: jest.fn() }));
jest.mock('@/lib/sharing/offerPdf', () => ({ offerPdf: jest.fn(async () => undefined) }));

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));

test('notes are previewed and imported, and a large journal is printed in parts', async () => {
  const long = Array.from({ length: 45 }, () => buildDecision({ context: 'x'.repeat(10_000) }));
  await launch({ pro: true, decisions: long });
  // The real route loads this with import(), which Jest's phone presets cannot run.
  await renderRouter({
    index: () => (
      <OverlayHost>
        <DataSections />
      </OverlayHost>
    ),
  });
  jest.useRealTimers();
  const bytes = Buffer.from('# Sell the car\n\n## Options\n\n- Sell\n- Keep');
  withPickedFiles.mockImplementation((read) =>
    read([{ name: 'a.md', size: bytes.length, bytes: async () => bytes }]),
  );

  await press('Import a file');
  await screen.findByText('1 decision will be created');
  await press('Import');
  await press('Done');
  expect(decisions().at(-1)).toMatchObject({ title: 'Sell the car', options: ['Sell', 'Keep'] });

  await press('Export PDF');
  await press('Part 2 of 2');
  await waitFor(() =>
    expect(offerPdf).toHaveBeenCalledWith(
      expect.stringContaining('Sell the car'),
      'decision-journal-2027-01-06-2.pdf',
    ),
  );
});
