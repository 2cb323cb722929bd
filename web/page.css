html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    -webkit-font-smoothing: antialiased;
}

/* A double click would select the control's label. */
:is([role='button'], [role='tab'], [role='radio'], [role='checkbox'], [role='switch']) {
    user-select: none;
}

.layer {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    overflow: clip;
    isolation: isolate;
    outline: none;
}

/* Unlike `display: none`, this keeps the layout, so lists need not measure again when they return. */
.layer-hidden {
    visibility: hidden;
}
