import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { MAX_FIRMWARE_IMAGE_SIZE } from '@sdc/contracts';
import { buildImage } from '@sdc/dev/simulator/update/application-image';
import { describe, expect, it } from 'vitest';
import { waitUntil } from '../support/test-node';
import { createTokenClient } from '../support/token-fixtures';
import { ARDUINO, IMAGE_FIELDS, useFirmwareFixture } from './firmware-fixture';

const fixture = useFirmwareFixture();
const IMAGE = buildImage(IMAGE_FIELDS);
const changeByte = (offset, byte) => Buffer.from(IMAGE).fill(byte, offset, offset + 1);
const BOOTLOADER = changeByte(32, 0).subarray(0, 0x6000);
const PARTITION_TABLE = Buffer.of(0xaa, 0x50, 1, 2);
const mergeImages = (start) =>
  Buffer.concat([Buffer.concat([start], 0x8000), PARTITION_TABLE, IMAGE]);
const uploadFile = (body) => fixture.admin.api.uploadFirmwareImage({ query: {}, body });

describe('upload', () => {
  it('stores a file once, also from a build script', async () => {
    const { api } = await createTokenClient(fixture.server, fixture.admin, {
      scopes: ['firmware'],
    });
    const body = buildImage({
      projectName: 'pump',
      version: '1.4.0',
      chip: 'esp32c3',
      size: 1_500_000,
    });

    const image = await api.uploadFirmwareImage({ query: { label: ' Pump  spring ' }, body });

    expect(image).toMatchObject({
      label: 'Pump spring',
      sha256: createHash('sha256').update(body).digest('hex'),
      size: body.length,
      chip: 'esp32c3',
      projectName: 'pump',
      version: '1.4.0',
    });
    expect(await uploadFile(body)).toEqual(image);
    expect(await api.listFirmwareImages()).toEqual({ firmwareImages: [image] });
  });

  it('tells Arduino sketches apart by their hash, or by a label given later', async () => {
    const { id, label, sha256 } = await fixture.uploadImage(
      { projectName: ARDUINO },
      { label: '' },
    );
    expect(label).toBe(`Sketch ${sha256.slice(0, 8)}`);

    await fixture.admin.api.renameFirmwareImage({ params: { id }, body: { label: ' Gate  v2' } });

    expect(await fixture.uploadImage({ projectName: ARDUINO })).toMatchObject({ label: 'Gate v2' });
  });

  it.for([
    ['an ELF file', Buffer.from('\x7fELF\x01')],
    ['a bootloader', BOOTLOADER],
    ['a partition table', PARTITION_TABLE],
    ['a merged image', mergeImages(BOOTLOADER)],
    ['a merged image', mergeImages(Buffer.alloc(0x1000, 0xff))],
    ['incomplete', IMAGE.subarray(0, -1)],
    ['checksum', changeByte(500, 0)],
    ['hash', changeByte(3, 9)],
    ['header', changeByte(1, 17)],
    ["isn't ESP32 firmware", Buffer.from('PK')],
  ])('refuses with "%s" and names the right file', async ([cause, body]) => {
    await expect(uploadFile(body)).rejects.toMatchObject({
      status: 400,
      userMessage: expect.stringMatching(`${cause}.*<sketch>.ino.bin`),
    });
  });

  it('names the size limit', async () => {
    await expect(uploadFile(Buffer.alloc(MAX_FIRMWARE_IMAGE_SIZE + 1))).rejects.toMatchObject({
      status: 413,
      userMessage: expect.stringContaining('16 MB'),
    });
  });

  it('deletes an image only when no node waits for it, and keeps its rollout', async () => {
    const { api } = fixture.admin;
    const settings = { requiresApproval: true, image: { version: '3.0' } };
    const rollout = await fixture.startRollout([await fixture.addNode()], settings);
    const params = { id: rollout.imageId };
    await expect(api.deleteFirmwareImage({ params })).rejects.toMatchObject({ status: 409 });

    await rollout.stop();
    await api.deleteFirmwareImage({ params });

    await expect(api.getFirmwareImage({ params })).rejects.toMatchObject({ status: 403 });
    await rollout.expectStates(['rollout_stopped'], { nodes: [{ canRetry: false }] });
  });
});

describe('download', () => {
  async function startUpdate(image?) {
    const node = await fixture.addNode();
    const rollout = await fixture.startRollout([node], { image });
    await node.waitForOffer();
    return { node, rollout };
  }

  it('serves ranges, for as long as the job runs', async () => {
    const { node, rollout } = await startUpdate();
    const { length } = IMAGE;
    for (const [range, status, contentRange, content] of [
      ['bytes=1024-', 206, `bytes 1024-${length - 1}/${length}`, IMAGE.subarray(1024)],
      ['bytes=0-9', 206, `bytes 0-9/${length}`, IMAGE.subarray(0, 10)],
      ['bytes=-1', 206, `bytes ${length - 1}-${length - 1}/${length}`, IMAGE.subarray(-1)],
      [`bytes=${length}-`, 416, `bytes */${length}`, Buffer.of()],
      ['pages=2', 200, null, IMAGE],
    ]) {
      const response = await node.requestImage({ range });
      expect([response.status, response.headers.get('content-range')]).toEqual([
        status,
        contentRange,
      ]);
      expect(content.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
    }
    const forgedPath = node.getDownloadPath().replace(/.{8}$/, 'AAAAAAAA');
    expect((await fixture.server.sendRequest(forgedPath)).status).toBe(403);

    await node.completeUpdate();

    await rollout.expectStates(['succeeded']);
    expect((await node.requestImage()).status).toBe(403);
  });

  it('closes an open download when its job ends', async () => {
    const { node, rollout } = await startUpdate({ size: 12_000_000 });
    const [response] = await once(get(fixture.server.httpUrl + node.getDownloadPath()), 'response');
    const closure = once(response, 'end');

    await node.reportStatus('rejected', 'Chip revision mismatch');
    await rollout.expectStates(['chip_revision_mismatch']);
    await fixture.server.clock.advanceTime(1000);
    await rollout.stop();

    response.resume();
    await expect(closure).rejects.toThrow('aborted');
  });

  it('shows the progress of a stalled download, and closes it', async () => {
    const { node, rollout } = await startUpdate({ size: 12_000_000 });
    const [response] = await once(get(fixture.server.httpUrl + node.getDownloadPath()), 'response');
    const closure = once(response, 'end');

    const { nodes } = await waitUntil(async () => {
      await fixture.server.clock.advanceTime(1000);
      const view = await rollout.expectStates(['updating']);
      expect(Date.parse(view.nodes[0].changedAt)).toBeLessThan(
        fixture.server.clock.getTimeMs() - 3000,
      );
      return view;
    });
    expect(nodes[0].downloadPercent).toSatisfy((percent) => percent > 0 && percent < 100);
    await fixture.server.clock.advanceTime(61_000);

    response.resume();
    await expect(closure).rejects.toThrow('aborted');
  });
});
