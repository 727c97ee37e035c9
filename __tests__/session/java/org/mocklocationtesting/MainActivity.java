package org.mocklocationtesting;

/** Stands in for the Kotlin class, which the Java only names. */
public final class MainActivity {}
