import { decodeXML } from 'entities';
import { XMLParser, type X2jOptions } from 'fast-xml-parser';

const TEXT_KEY = '#text';
const CDATA_KEY = '#cdata';
const ATTRIBUTES_KEY = ':@';

/** A node of the parser's ordered output: a text, a CDATA section, or an element with its child nodes under its name. */
interface XmlNode {
  [TEXT_KEY]?: string;
  [CDATA_KEY]?: XmlNode[];
  [elementName: string]: unknown;
}

export interface XmlElement {
  attributes?: Partial<Record<string, string>>;
  childNodes: XmlNode[];
}

/** The parser accepts a truncated file, and its validator rejects files that real apps write, such as a bare "&". */
const CLOSING_TAG_PATTERN = /<\/(?:[\w.-]+:)?gpx\s*>/;
/** Leaves room for a comment after the root element. */
const CLOSING_TAG_SEARCH_LENGTH = 65_536;

const COMMENT_OR_CDATA_PATTERN = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)/g;
const POINT_TAG_PATTERN = /<(?:[\w.-]+:)?(?:trkpt|rtept|rpt)\s/g;

const PARSER_OPTIONS: X2jOptions = {
  attributeNamePrefix: '',
  // Returning nothing keeps each value as it was written.
  attributeValueProcessor: () => undefined,
  cdataPropName: CDATA_KEY,
  ignoreAttributes: false,
  jPath: false,
  parseTagValue: false,
  // Skips the parser's second pass, which regroups every element by name.
  preserveOrder: true,
  // getText decodes and trims the few texts that are used.
  processEntities: false,
  trimValues: false,
  // Removes a namespace prefix. The removeNSPrefix option would also split the name of every attribute, twice.
  transformTagName: (name) => name.slice(name.indexOf(':') + 1),
};

export function countPointTags(text: string): number {
  const markup = text.includes('<!') ? text.replace(COMMENT_OR_CDATA_PATTERN, '') : text;

  return markup.match(POINT_TAG_PATTERN)?.length ?? 0;
}

/** The gpx element, or null when text is not a complete GPX document. */
export function parseGpxDocument(text: string, pointTagCount = countPointTags(text)): XmlElement | null {
  if (!CLOSING_TAG_PATTERN.test(text.slice(-CLOSING_TAG_SEARCH_LENGTH))) return null;

  try {
    const roots = getChildren({ childNodes: new XMLParser(PARSER_OPTIONS).parse(text) }, 'gpx');

    // The parser does not match closing tags by name, so one missing or surplus tag would silently drop later points.
    return roots.length === 1 && countPointElements(roots[0]) >= pointTagCount ? roots[0] : null;
  } catch {
    return null;
  }
}

function countPointElements(gpx: XmlElement): number {
  const pointLists = [
    ...getDescendants(gpx, 'trk', 'trkseg').map((segment) => getChildren(segment, 'trkpt')),
    ...getChildren(gpx, 'rte').map(getRoutePointElements),
  ];

  return pointLists.reduce((pointCount, points) => pointCount + points.length, 0);
}

/** Garmin nests the computed line that follows each via point in that point's extensions. */
export function getRoutePointElements(route: XmlElement): XmlElement[] {
  return getChildren(route, 'rtept').flatMap((viaPoint) =>
    [viaPoint].concat(getDescendants(viaPoint, 'extensions', 'RoutePointExtension', 'rpt')),
  );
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

/** The text of the first element at path; empty when there is none. An entity that the document defines is not expanded. */
export function getText(element: XmlElement, ...path: string[]): string {
  const childNodes = getDescendants(element, ...path).at(0)?.childNodes ?? [];
  const texts = childNodes.map((node) => node[CDATA_KEY]?.[0][TEXT_KEY] ?? decodeXML(node[TEXT_KEY] ?? ''));

  return texts.join('').trim();
}
