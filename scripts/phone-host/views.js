const permissive = require('./permissive');

const textOf = (node) => `${node.props.text ?? ''} ${node.children.map(textOf).join('')}`;
const countViews = (nodes) => nodes.reduce((count, node) => count + 1 + countViews(node.children), 0);
const clone = (node, props, children) => ({ props: { ...node.props, ...props }, children });

/** Views are kept as a tree. Nothing is laid out or drawn. Returns the function that describes the last commit. */
module.exports = function installViews(elapsed) {
  const commitTimes = [];
  let viewsMade = 0;
  let root = [];

  Object.assign(globalThis, {
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({
      ViewManagerNames: [],
      genericBubblingEventTypes: {},
      genericDirectEventTypes: {},
    }),
    nativeFabricUIManager: permissive({
      unstable_DefaultEventPriority: 0,
      unstable_DiscreteEventPriority: 1,
      unstable_getCurrentEventPriority: () => 0,
      createNode(_tag, _name, _rootTag, props) {
        viewsMade += 1;
        return { props: props ?? {}, children: [] };
      },
      cloneNode: (node) => clone(node, {}, [...node.children]),
      cloneNodeWithNewProps: (node, props) => clone(node, props, [...node.children]),
      cloneNodeWithNewChildren: (node, children) => clone(node, {}, children ?? []),
      cloneNodeWithNewChildrenAndProps: (node, first, second) =>
        second ? clone(node, second, first) : clone(node, first, []),
      appendChild: (parent, child) => (parent.children.push(child), parent),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot(_tag, children) {
        root = children;
        commitTimes.push(elapsed());
      },
    }),
  });

  return () => ({
    commitTimes,
    viewsMade,
    viewsKept: countViews(root),
    text: root.map(textOf).join('').replace(/\s+/g, ' '),
  });
};
