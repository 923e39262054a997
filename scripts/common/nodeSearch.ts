import FlatQueue from 'flatqueue';

/* Least-cost search on a graph of linked objects. The app's path graph has its own, on typed arrays. */

interface LinkedNode<Node> {
  neighbours: Node[];
}

/** The cost of the edge from a node to its neighbour. */
type EdgeCost<Node> = (from: Node, to: Node) => number;

/** A node, with the rest of its cheapest path to the search's target. */
interface PathStep<Node> {
  node: Node;
  cost: number;
  nextStep: PathStep<Node> | null;
}

/** Yields each node that is connected to target, in ascending order of its cost to target plus its heuristic. */
export function* visitNodesByCost<Node extends LinkedNode<Node>>(
  target: Node,
  getEdgeCost: EdgeCost<Node>,
  getHeuristic: (node: Node) => number = () => 0,
): Generator<PathStep<Node>> {
  const visitedNodes = new Set<Node>();
  const queue = new FlatQueue<PathStep<Node>>();
  queue.push({ node: target, cost: 0, nextStep: null }, 0);

  for (let step = queue.pop(); step; step = queue.pop()) {
    if (visitedNodes.has(step.node)) continue;
    visitedNodes.add(step.node);
    yield step;

    for (const node of step.node.neighbours) {
      if (visitedNodes.has(node)) continue;

      const cost = step.cost + getEdgeCost(node, step.node);
      queue.push({ node, cost, nextStep: step }, cost + getHeuristic(node));
    }
  }
}

/** A*, if getHeuristic gives a lower bound of the cost from start to a node; otherwise Dijkstra's algorithm. */
export function findCheapestPath<Node extends LinkedNode<Node>>(
  start: Node,
  end: Node,
  getEdgeCost: EdgeCost<Node>,
  getHeuristic?: (node: Node) => number,
): Node[] {
  for (const step of visitNodesByCost(end, getEdgeCost, getHeuristic)) {
    if (step.node !== start) continue;

    const path = [start];
    for (let { nextStep } = step; nextStep; nextStep = nextStep.nextStep) path.push(nextStep.node);

    return path;
  }

  throw new RangeError('start is not connected to end');
}
