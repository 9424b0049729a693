import { buildDecision } from '@journal/core/testing';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { ImagePage } from '@/components/data';
import { OverlayHost } from '@/components/ui';
import { withPickedFiles } from '@/lib/files/pickFile';
import { offerPdf } from '@/lib/sharing/offerPdf';
import DataSections from '@/screens/data/DataSections';

import { decisions, launch } from '../support/app';
import { disk } from '../support/fakeServices';

jest.mock('@/lib/files/pickFile', () => ({ withPickedFiles: jest.fn() }));
jest.mock('@/lib/sharing/offerPdf', () => ({ offerPdf: jest.fn(async () => undefined) }));

const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 10_000 }));

test('a long image shows a screenshot and a panorama in their own shapes', async () => {
  await launch();
  await disk.files.writeText('a', 'a.jpg', 'pixels');
  const blocks = [
    [1000, 2500],
    [8000, 1000],
  ].map(([width, height]) => ({
    kind: 'photo',
    text: `${width} wide`,
    decisionId: 'a',
    media: { file: 'a.jpg', bytes: 6, width, height },
  }));
  await renderRouter({
    index: () => <ImagePage blocks={blocks} pageLabel="1" paper={{}} onPhotoSettled={jest.fn()} />,
  });
  jest.useRealTimers();
  await screen.findByLabelText('8000 wide');
  expect(JSON.stringify(screen.toJSON()).match(/(?<="aspectRatio":)[\d.]+/g)).toEqual(['0.4', '8']);
});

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
