import { decodeXML } from 'entities';
import { XMLParser, type X2jOptions } from 'fast-xml-parser';

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

/** A node of the parser's ordered output: a text, or an element with its child nodes under its own name. */
type XmlNode = Partial<Record<string, unknown>>;

export interface XmlElement {
  attributes?: Partial<Record<string, string>>;
  childNodes: XmlNode[];
}

/** The parser accepts a truncated file, and its validator rejects files that real apps write, such as a bare "&". */
const CLOSING_TAG_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>/;
/** Leaves room for a comment after the root element. */
const CLOSING_TAG_SEARCH_LENGTH = 65_536;

const COMMENT_OR_CDATA_PATTERN = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)/g;
const POINT_TAG_PATTERN = /<(?:\w+:)?(?:trkpt|rtept)\s/g;

function ignoreCall(): void {}

const PARSER_OPTIONS: X2jOptions = {
  attributeNamePrefix: '',
  // Returning nothing keeps each value as it was written.
  attributeValueProcessor: ignoreCall,
  ignoreAttributes: false,
  jPath: false,
  parseTagValue: false,
  // Skips the parser's second pass, which regroups every element by name.
  preserveOrder: true,
  processEntities: { allowedTags: ['name'] },
  // Removes a namespace prefix. The removeNSPrefix option would also split the name of every attribute, twice.
  transformTagName: (name) => name.slice(name.indexOf(':') + 1),
  // Decodes the predefined and numeric entities only. Those that the document defines are never expanded.
  entityDecoder: {
    decode: decodeXML,
    addInputEntities: ignoreCall,
    setExternalEntities: ignoreCall,
    setXmlVersion: ignoreCall,
    reset: ignoreCall,
  },
};

/** The gpx element, or null when text is not a complete GPX document. */
export function parseGpxDocument(text: string): XmlElement | null {
  if (!CLOSING_TAG_PATTERN.test(text.slice(-CLOSING_TAG_SEARCH_LENGTH))) return null;

  try {
    const childNodes: XmlNode[] = new XMLParser(PARSER_OPTIONS).parse(text);
    const roots = getChildren({ childNodes }, 'gpx');
    return roots.length === 1 && containsEveryPoint(roots[0], text) ? roots[0] : null;
  } catch {
    return null;
  }
}

/** The parser does not match closing tags by name, so one missing or surplus tag would silently drop the later points. */
function containsEveryPoint(gpx: XmlElement, text: string): boolean {
  const markup = text.includes('<!') ? text.replace(COMMENT_OR_CDATA_PATTERN, '') : text;
  const pointTagCount = markup.match(POINT_TAG_PATTERN)?.length ?? 0;
  const pointCount = getDescendants(gpx, 'trk', 'trkseg', 'trkpt').length + getDescendants(gpx, 'rte', 'rtept').length;

  return pointCount >= pointTagCount;
}

export function getChildren({ childNodes }: XmlElement, name: string): XmlElement[] {
  return childNodes
    .filter((node) => node[name] !== undefined)
    .map((node) => ({ attributes: node[ATTRIBUTES_KEY], childNodes: node[name] }) as XmlElement);
}

/** The elements at the end of a path of child names, in document order. */
export function getDescendants(element: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce((parents, name) => parents.flatMap((parent) => getChildren(parent, name)), [element]);
}

/** The text of the first element at path; empty when there is none. */
export function getText(element: XmlElement, ...path: string[]): string {
  const childNodes = getDescendants(element, ...path).at(0)?.childNodes ?? [];

  return childNodes.map((node) => node[TEXT_KEY] ?? '').join('');
}
