import type { Surface } from './surface';
import { isModal, isScrollView, type View } from './view';
import { pathOf } from '../../tests/support/native/memoryFiles';
import { sizeOfPicture } from '../../tests/support/native/pictureBytes';

const IMAGE = 'ViewManagerAdapter_ExpoImage';

/** What native views do by themselves: report their layout, appear, load pictures and obey commands. */
export class ViewEvents {
  private readonly seen = new WeakSet<View>();
  private readonly shownScreens = new WeakMap<View, View>();
  private readonly shownPictures = new WeakMap<View, string>();

  constructor(
    private readonly surface: Surface,
    private readonly onFault: (fault: unknown) => void,
  ) {}

  afterCommit(moved: View[], all: Map<number, View>): void {
    for (const view of moved) {
      if (view.node.props.onLayout) this.surface.send(view, 'topLayout', { layout: view.frame });
      if (!this.seen.has(view)) this.mounted(view);
      if (view.parent && isScrollView(view.parent.node))
        this.surface.scrollTo(view.parent, view.parent.scroll);
    }
    for (const view of all.values()) {
      if (view.node.name === 'RNSScreenStack') this.showTopScreen(view);
      else if (view.node.name === IMAGE) this.loadPicture(view);
    }
  }

  runCommand(view: View, command: string, args: unknown[]): void {
    if (command === 'focus') this.surface.send(view, 'topFocus');
    else if (command === 'blur') this.surface.send(view, 'topBlur');
    else if (command === 'scrollTo') this.surface.scrollTo(view, { x: Number(args[0]), y: Number(args[1]) });
    else if (command === 'scrollToEnd') this.surface.scrollTo(view, { x: Infinity, y: Infinity });
    else if (command === 'setTextAndSelection') view.typed = (args[1] as string | null) ?? view.typed;
    else if (
      !/^(flashScrollIndicators|hotspotUpdate|setPressed|setValue|setNativeValue|synchronizeFocusedInputLayout)$/.test(
        command,
      )
    ) {
      this.onFault(`${view.node.name} has no stand-in for the command ${command}`);
    }
  }

  private mounted(view: View): void {
    this.seen.add(view);
    if (isModal(view.node)) this.surface.send(view, 'topShow');
    if (view.node.props.autoFocus) this.surface.send(view, 'topFocus');
    if (view.node.name === 'RNCSafeAreaProvider') {
      const { width, height, top, bottom } = this.surface.device.screen;
      const metrics = { insets: { top, bottom, left: 0, right: 0 }, frame: { x: 0, y: 0, width, height } };
      this.surface.send(view, 'topInsetsChange', metrics);
    }
  }

  private showTopScreen(stack: View): void {
    const [before, top] = [this.shownScreens.get(stack), stack.children.at(-1)];
    if (!top || top === before) return;
    this.shownScreens.set(stack, top);
    if (before) this.surface.send(before, 'topWillDisappear');
    this.surface.send(top, 'topWillAppear');
    if (before) this.surface.send(before, 'topDisappear');
    this.surface.send(top, 'topAppear');
    this.surface.send(stack, 'topFinishTransitioning');
  }

  private loadPicture(view: View): void {
    const url = (view.node.props.source as { uri?: string }[] | undefined)?.[0]?.uri;
    if (!url || this.shownPictures.get(view) === url) return;
    this.shownPictures.set(view, url);
    try {
      const size = sizeOfPicture(this.surface.device.files.read(pathOf(url)));
      this.surface.send(view, 'topLoad', { cacheType: 'none', source: { url, ...size, mediaType: null } });
      this.surface.send(view, 'topDisplay');
    } catch (error) {
      this.surface.send(view, 'topError', { error: String(error) });
    }
  }
}
