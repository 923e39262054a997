import { deflateSync } from 'node:zlib';

import { PbfWriter } from 'pbf';

import type { PbfHeader, PbfNode, PbfRelation, PbfWay } from '@/scripts/sources/osm/pbfElements';
import type { OsmTags } from '@/scripts/sources/types';

import { createPoint } from './coordinates';

/* A minimal OSM PBF encoder. Field numbers are those of fileformat.proto and osmformat.proto. */

const UNITS_PER_DEGREE = 1e7;
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

export type OsmElement = PbfNode | PbfWay | PbfRelation;

/** A node at an offset in metres from the middle of the map. */
export function createOsmNode(id: number, eastM: number, northM: number, tags?: OsmTags): PbfNode {
  const [lon, lat] = createPoint(eastM, northM);

  return { type: 'node', id, lon, lat, tags };
}

export function createOsmWay(id: number, refs: number[], tags?: OsmTags): PbfWay {
  return { type: 'way', id, refs, tags };
}

export function createOsmRelation(id: number, ways: [wayId: number, role: string][], tags: OsmTags): PbfRelation {
  return { type: 'relation', id, members: ways.map(([ref, role]) => ({ type: 'way', ref, role })), tags };
}

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);

  return writer.finish();
}

function encodeBlob(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => writer.writeBytesField(3, deflateSync(block)));
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);

  return Buffer.concat([headerLength, header, blob]);
}

function getDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function writeElement(element: OsmElement, writer: PbfWriter, addString: (text: string) => number): void {
  const tags = Object.entries(element.tags ?? {});
  const keyIndexes = tags.map(([key]) => addString(key));
  const valueIndexes = tags.map(([, value = '']) => addString(value));
  writer.writePackedVarint(2, keyIndexes);
  writer.writePackedVarint(3, valueIndexes);

  if (element.type === 'node') {
    writer.writeSVarintField(1, element.id);
    writer.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
    writer.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
  } else if (element.type === 'way') {
    writer.writeVarintField(1, element.id);
    writer.writePackedSVarint(8, getDeltas(element.refs));
  } else {
    const roleIndexes = element.members.map(({ role }) => addString(role));
    const memberTypes = element.members.map(({ type }) => MEMBER_TYPES[type]);
    writer.writeVarintField(1, element.id);
    writer.writePackedVarint(8, roleIndexes);
    writer.writePackedSVarint(9, getDeltas(element.members.map(({ ref }) => ref)));
    writer.writePackedVarint(10, memberTypes);
  }
}

/** elements must be in the standard order: nodes, ways, relations. */
export function encodeOsmPbf(elements: OsmElement[], header: Partial<PbfHeader> = {}): Buffer {
  const headerBlock = encodeMessage((writer) => {
    writer.writeVarintField(32, header.osmosis_replication_timestamp ?? 0);
    writer.writeStringField(34, header.osmosis_replication_base_url ?? '');
  });

  const dataBlock = encodeMessage((writer) => {
    const strings = [''];
    const addString = (text: string) => strings.push(text) - 1;
    const writeGroup = (element: OsmElement) =>
      writer.writeMessage(GROUP_FIELDS[element.type], () => writeElement(element, writer, addString), null);

    elements.forEach((element) => writer.writeMessage(2, writeGroup, element));
    writer.writeMessage(1, () => strings.forEach((text) => writer.writeStringField(1, text)), null);
  });

  return Buffer.concat([encodeBlob('OSMHeader', headerBlock), encodeBlob('OSMData', dataBlock)]);
}
