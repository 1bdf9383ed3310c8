import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import type { Position } from '@fillway/core';
import Pbf from 'pbf';
import { createTemporaryDirectory } from './temporaryDirectory';

// Field numbers are those of the format's fileformat.proto and osmformat.proto.

interface OsmWay {
  /** Indices into the file's nodes. */
  nodeIndices: number[];
  tags: Record<string, string>;
}

const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (message: Pbf) => void) {
  const message = new Pbf();
  writeFields(message);
  return message.finish();
}

function encodeNode({ lat, lng }: Position, nodeIndex: number) {
  return encodeMessage((node) => {
    node.writeSVarintField(1, nodeIndex + 1);
    node.writeSVarintField(8, Math.round(lat * UNITS_PER_DEGREE));
    node.writeSVarintField(9, Math.round(lng * UNITS_PER_DEGREE));
  });
}

function encodeWay({ nodeIndices, tags }: OsmWay, wayIndex: number, strings: string[]) {
  const findStringIndex = (text: string) => strings.indexOf(text);
  const nodeIdDeltas = nodeIndices.map((nodeIndex, index) => nodeIndex - (nodeIndices[index - 1] ?? -1));
  return encodeMessage((way) => {
    way.writeVarintField(1, wayIndex + 1);
    way.writePackedVarint(2, Object.keys(tags).map(findStringIndex));
    way.writePackedVarint(3, Object.values(tags).map(findStringIndex));
    way.writePackedSVarint(8, nodeIdDeltas);
  });
}

function encodeList(fieldNumber: number, items: Uint8Array[]) {
  return encodeMessage((list) => items.forEach((item) => list.writeBytesField(fieldNumber, item)));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array) {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, content.length);
    message.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Writes a temporary .osm.pbf file and returns its path. */
export function writeOsmFile(nodes: Position[], ways: OsmWay[]) {
  const strings = ['', ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))];
  const encodedStrings = strings.map((text) => Buffer.from(text));
  const encodedWays = ways.map((way, wayIndex) => encodeWay(way, wayIndex, strings));
  const headerBlock = encodeMessage((block) => block.writeStringField(4, 'OsmSchema-V0.6'));
  const dataBlock = encodeMessage((block) => {
    block.writeBytesField(1, encodeList(1, encodedStrings));
    block.writeBytesField(2, encodeList(1, nodes.map(encodeNode)));
    block.writeBytesField(2, encodeList(3, encodedWays));
  });
  const file = path.join(createTemporaryDirectory(), 'roads.osm.pbf');
  writeFileSync(
    file,
    Buffer.concat([encodeFileBlock('OSMHeader', headerBlock), encodeFileBlock('OSMData', dataBlock)]),
  );
  return file;
}
