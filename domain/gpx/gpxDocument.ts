import { decodeXML } from 'entities';
import { XMLParser, type X2jOptions } from 'fast-xml-parser';

/** An element as fast-xml-parser returns it: attributes under "@name", and child elements in arrays under their name. */
export type XmlElement = string | { [key: string]: string | XmlElement[] | undefined };

const TEXT_KEY = '#text';
const ATTRIBUTE_PREFIX = '@';

/** The parser accepts a truncated file, and its validator rejects files that real apps write, such as a bare "&". */
const CLOSING_TAG_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>/;
/** Leaves room for a comment after the root element. */
const CLOSING_TAG_SEARCH_LENGTH = 65_536;

const COMMENT_OR_CDATA_PATTERN = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)/g;
const POINT_TAG_PATTERN = /<(?:\w+:)?(?:trkpt|rtept)\s/g;

function ignoreCall(): void {}

const PARSER_OPTIONS: X2jOptions = {
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  ignoreAttributes: false,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  jPath: false,
  parseTagValue: false,
  removeNSPrefix: true,
  // Decodes the predefined and numeric entities only. Those that the document defines are never expanded.
  entityDecoder: {
    decode: (text) => (text.includes('&') ? decodeXML(text) : text),
    addInputEntities: ignoreCall,
    setExternalEntities: ignoreCall,
    setXmlVersion: ignoreCall,
    reset: ignoreCall,
  },
};

/**
 * The gpx element, or null when text is not a complete GPX document.
 * The content of each element that matches unparsedPaths stays raw text, which is several times faster.
 */
export function parseGpxDocument(text: string, unparsedPaths: string[] = []): XmlElement | null {
  if (!CLOSING_TAG_PATTERN.test(text.slice(-CLOSING_TAG_SEARCH_LENGTH))) return null;

  try {
    const document: XmlElement = new XMLParser({ ...PARSER_OPTIONS, stopNodes: unparsedPaths }).parse(text);
    const roots = getChildren(document, 'gpx');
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

export function getChildren(element: XmlElement, name: string): XmlElement[] {
  const children = typeof element === 'string' ? undefined : element[name];

  return Array.isArray(children) ? children : [];
}

/** The elements at the end of a path of child names, in document order. */
export function getDescendants(element: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce((parents, name) => parents.flatMap((parent) => getChildren(parent, name)), [element]);
}

/** The text of the first element at path; empty when there is none. */
export function getText(element: XmlElement, ...path: string[]): string {
  const [target = ''] = getDescendants(element, ...path);

  return typeof target === 'string' ? target : getString(target, TEXT_KEY);
}

/** Empty when the attribute is absent. */
export function getAttribute(element: XmlElement, name: `${typeof ATTRIBUTE_PREFIX}${string}`): string {
  return getString(element, name);
}

function getString(element: XmlElement, key: string): string {
  const value = typeof element === 'string' ? undefined : element[key];

  return typeof value === 'string' ? value : '';
}
