package org.mocklocationtesting.mock;

import harness.Phone;

/** Hides java.lang.System from the app's package, so that tests can set the wall clock. */
public final class System {
    public static long currentTimeMillis() { return Phone.now.wallClockAtBoot + Phone.now.main.elapsed(); }
}
