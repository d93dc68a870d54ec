import { HardwareKeyboard } from "./keyboard/HardwareKeyboard.js";
import { SoftKeyboard } from "./keyboard/SoftKeyboard.js";
import { StickyModifiers } from "./keyboard/StickyModifiers.js";
import { Buttons } from "./pointer/Buttons.js";
import { HardwarePointer } from "./pointer/HardwarePointer.js";
import { LEFT, RIGHT } from "./pointer/MacPointer.js";
import { TouchClassifier } from "./pointer/TouchClassifier.js";

const TOUCH_SPEED = 1.5;

/** Everything that one device can hold down: the tablet has one of these, and the phone another. */
export class Controls {
  #shared;
  #emit;
  #sticky;
  #soft;
  #hardware;
  #mouse;
  #mouseButtons;
  #touch;
  #touchButtons;
  #removeHolder;

  /** `shared` holds what all devices have in common: the settings, and the Mac's side of things. */
  constructor(shared, { emit, zooms }) {
    const { clock, keyboard, pointer, picture, scroller } = shared;
    this.#shared = shared;
    this.#emit = emit;
    this.#sticky = new StickyModifiers({ clock, onChange: (state) => emit("modifiers", state) });
    this.#soft = new SoftKeyboard({ keyboard, sticky: this.#sticky });
    this.#hardware = new HardwareKeyboard({ ...shared, onToolbar: () => emit("toolbar") });

    const onRelease = () => this.#clicked();
    this.#mouseButtons = new Buttons({ pointer, picture, onRelease });
    this.#touchButtons = new Buttons({ pointer, picture, onRelease });
    const onPress = () => scroller.stopGliding();
    this.#mouse = new HardwarePointer({ pointer, picture, buttons: this.#mouseButtons, onPress });
    this.#touch = new TouchClassifier(this.#touchActions(zooms));

    this.#removeHolder = keyboard.addHolder(() => [
      ...this.#hardware.modifiers,
      ...this.#sticky.locked,
      ...(this.#clicking ? this.#sticky.latched : []),
    ]);
  }

  get modifiers() {
    return this.#sticky.state;
  }

  get #clicking() {
    return this.#mouseButtons.anyDown || this.#touchButtons.anyDown;
  }

  handle(deviceEvent) {
    const { clock, scroller } = this.#shared;
    const event = { t: clock.now() };
    // Events that came as JSON may say null for a field that they lack.
    for (const [name, value] of Object.entries(deviceEvent)) event[name] = value ?? event[name];
    switch (event.type) {
      case "key":
        // Momentum under a new modifier would turn into zooming or a sideways scroll.
        if (event.down) scroller.stopGliding();
        return this.#hardware.handleKey(event);
      case "text":
        this.#hardware.forgetAccent();
        if (!this.#hardware.isEcho(event)) this.#soft.type(event.text);
        return;
      case "softKey":
        return this.tapKey(event.key);
      case "composition":
        return void this.#emit("composition", this.#soft.compose(event.text));
      case "focus":
        if (event.focused) return;
        this.releaseAll();
        return this.#mouse.forget();
      case "keyboard":
        if (!event.attached) this.#detach();
        return void this.#emit("hardwareKeyboard", event.attached);
      default:
        return this.#point(event);
    }
  }

  tapModifier(name) {
    const { keyboard } = this.#shared;
    this.#sticky.tap(name);
    if (this.#sticky.state[name] === "locked") keyboard.rest();
    else keyboard.lift();
  }

  tapKey(key) {
    this.#soft.tapKey(key);
  }

  tapShortcut(shortcut) {
    this.#soft.tapShortcut(shortcut);
  }

  releaseKeys() {
    this.#hardware.releaseAll();
  }

  releaseAll() {
    this.#touch.cancel();
    this.#mouseButtons.releaseAll();
    this.#touchButtons.releaseAll();
    this.#shared.scroller.cancel();
    this.#sticky.clear();
    this.releaseKeys();
  }

  dispose() {
    this.releaseAll();
    this.#removeHolder();
  }

  #point(event) {
    const { picture, scroller } = this.#shared;
    if (!picture.viewport) return;
    if (event.mods) this.#hardware.observe({ mods: event.mods });
    if (event.type === "pointer") this.#mouse.handle(event);
    else if (event.type === "scroll") scroller.scroll(event);
    else if (event.type === "pinch") scroller.pinch(event);
    else if (event.type === "touch") this.#touch.handle(event);
  }

  /** A keyboard case takes its trackpad with it. */
  #detach() {
    this.#mouseButtons.releaseAll();
    this.#mouse.forget();
    this.#shared.scroller.cancel();
    this.releaseKeys();
  }

  #clicked() {
    if (this.#clicking) return;
    this.#hardware.forgetAccent();
    this.#sticky.clearLatched();
    this.#shared.keyboard.lift();
  }

  #touchActions(zooms) {
    const { settings, outlet, pointer, picture, scroller } = this.#shared;
    const buttons = this.#touchButtons;
    const press = (button, t) => {
      buttons.press(button, t);
      if (outlet.live) this.#emit("click");
    };
    const zoom = (pinch) => {
      const before = pointer.position;
      picture.zoom(pinch);
      const { x, y } = pointer.position;
      if (x !== before.x || y !== before.y) pointer.follow();
    };
    return {
      touchDown: () => scroller.stopGliding(),
      move: (dx, dy) => {
        picture.moveBy(dx * TOUCH_SPEED, dy * TOUCH_SPEED);
        buttons.moved();
        pointer.follow();
      },
      tap: (fingers, t) => {
        const button = fingers === 1 ? LEFT : RIGHT;
        press(button, t);
        buttons.release(button);
      },
      drag: (down, t) => (down ? press(LEFT, t) : buttons.release(LEFT)),
      scroll: ({ dx, dy, ...rest }) => {
        const sign = settings.naturalScroll ? 1 : -1;
        scroller.scroll({ ...rest, dx: dx * sign, dy: dy * sign });
      },
      zoom: zooms ? zoom : undefined,
    };
  }
}
