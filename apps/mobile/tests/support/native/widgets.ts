import type { Host, StandIns } from './device';
import { SharedObject } from './sharedObject';

/** expo-widgets on iOS, and react-native-android-widget with one of each widget on the home screen. */
export function widgets({ device }: Host): StandIns {
  class LiveActivity extends SharedObject {
    constructor(private readonly shown: { props: unknown }) {
      super();
    }
    async update(props: unknown): Promise<void> {
      this.shown.props = props;
    }
    async end(): Promise<void> {
      device.liveActivities.delete(this.shown);
    }
  }

  class LiveActivityFactory extends SharedObject {
    constructor(
      _name: string,
      private readonly layout: string,
    ) {
      super();
    }
    start(props: unknown): LiveActivity {
      const shown = { layout: this.layout, props };
      device.liveActivities.add(shown);
      return new LiveActivity(shown);
    }
    getInstances(): LiveActivity[] {
      return [...device.liveActivities].map((shown) => new LiveActivity(shown));
    }
  }

  class Widget extends SharedObject {
    constructor(
      private readonly name: string,
      private readonly layout: string,
      private readonly initialProps: unknown,
    ) {
      super();
    }
    updateTimeline(entries: unknown): void {
      device.widgets.set(this.name, { layout: this.layout, initialProps: this.initialProps, entries });
    }
  }

  if (device.platform === 'ios')
    return {
      ExpoWidgets: {
        Widget,
        LiveActivity,
        LiveActivityFactory,
        widgetsDirectory: 'file:///group/ExpoWidgets/',
      },
    };
  return {
    AndroidWidget: {
      getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, width: 160, height: 160 }],
      drawWidgetById: (trees: unknown, name: string) => void device.widgets.set(name, trees),
    },
  };
}
