import { createContext, useContext } from "react";

export const ProjectionContext = createContext(null);

/** Returns the projection of the enclosing LayoutDiagram. */
export const useProjection = () => useContext(ProjectionContext);
