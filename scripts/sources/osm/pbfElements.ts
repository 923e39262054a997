import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';

import { OSMTransform } from 'osm-pbf-parser-node';

import type { OsmTags } from '../types';

export interface PbfHeader {
  type?: undefined;
  /** Seconds since the epoch; 0 when absent. */
  osmosis_replication_timestamp: number;
  /** Empty when absent. */
  osmosis_replication_base_url: string;
}

export interface PbfNode {
  type: 'node';
  id: number;
  lon: number;
  lat: number;
  tags?: OsmTags;
}

export interface PbfWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface PbfRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: OsmTags;
}

type PbfElement = PbfHeader | PbfNode | PbfWay | PbfRelation;

/** OSMTransform throws on bad input, which would be an uncaught exception. This makes it a stream error. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('the file holds an invalid PBF block', { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('the file ends inside a PBF block', { cause }));
    }
  }
}

/** Streams a file's elements to visitElement, holding only a few decoded blocks in memory. */
export async function readPbfElements(filePath: string, visitElement: (element: PbfElement) => void): Promise<void> {
  const parser = new PbfParser({ withTags: true }, { readableHighWaterMark: 1 });
  const file = createReadStream(filePath).on('error', (error) => parser.destroy(error));

  try {
    for await (const block of file.pipe(parser) as AsyncIterable<PbfElement[]>) block.forEach(visitElement);
  } finally {
    file.destroy();
  }
}
