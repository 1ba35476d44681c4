import { getPhotoFileNames } from '@prepline/server/services/photos/fileNames';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import type { Deployment } from './deployment';
import type { Workload } from './workload';

const STATUS_AND_CONTENT_EVENTS = 'bookable, in_progress, note, photo, done';

/** Declares the tests that the database and the photo directory must pass after a workload. */
export function defineConsistencyTests(deployment: Deployment, getWorkload: () => Workload): void {
  const { queryColumn, photoDirectory, relay } = deployment;

  test.each(['vehicles', 'orders', 'notes', 'photos'] as const)(
    'the stored %s are exactly the acknowledged ones',
    async (table) => {
      const storedIds = await queryColumn(`select id from ${table}`);

      expect(storedIds.sort()).toEqual(getWorkload().acknowledgedIds[table].toSorted());
    },
  );

  test('every order has each of its events once', async () => {
    const histories = await queryColumn(`
      select distinct string_agg(
        case type when 'status' then to_value else type::text end, ', ' order by insertion_index
      ) from events
      where work_order_id is not null and type <> 'booking'
      group by work_order_id`);

    expect(histories.sort()).toEqual([
      STATUS_AND_CONTENT_EVENTS,
      `waiting, ${STATUS_AND_CONTENT_EVENTS}`,
    ]);
  });

  test('no order is stranded', async () => {
    expect(await queryColumn('select distinct status from orders')).toEqual(['done']);
  });

  test('every preparation is finished', async () => {
    expect(await queryColumn('select id from preparations where finished_at is null')).toEqual([]);
  });

  test('every order has one notice', async () => {
    const orderIds = await queryColumn('select work_order_id from notices');

    expect(orderIds.sort()).toEqual(getWorkload().acknowledgedIds.orders.toSorted());
  });

  test('every notice reaches the push relay', async () => {
    const noticeIds = await queryColumn('select id from notices');

    await expect.poll(() => new Set(relay.noticeIds)).toEqual(new Set(noticeIds));
  });

  test('every photo has its files', async () => {
    const fileKeys = await queryColumn('select file_key from photos');
    const fileNames = fileKeys.flatMap((fileKey) => Object.values(getPhotoFileNames(fileKey)));

    expect(await readdir(photoDirectory)).toEqual(expect.arrayContaining(fileNames));
  });

  test('no photo file is half-written', async () => {
    const fileNames = (await readdir(photoDirectory)).filter((name) => name.endsWith('.jpg'));

    for (const name of fileNames) {
      const pixels = sharp(path.join(photoDirectory, name)).raw().toBuffer();
      await expect(pixels, name).resolves.toBeInstanceOf(Buffer);
    }
  });
}
